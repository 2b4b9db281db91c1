import type { PropsWithChildren, ReactNode } from "react";
import { size, space, useLargeText } from "../theme";
import { Row, Stack } from "./Stack";

interface BesideProps extends PropsWithChildren {
  trailing?: ReactNode;
  gap?: keyof typeof space;
}

const SHARING = { flex: 1 };
const ROOMY = { flexGrow: 1, flexShrink: 1, flexBasis: 2 * size.hero };

/** In a `Row`: lines of words and something after them, which drops below when large text needs the room. */
export function Beside({ trailing, gap = "xxs", children }: BesideProps) {
  const large = useLargeText();
  return (
    <Row
      wrap={large}
      gap="md"
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: 0, rowGap: space.sm }}
    >
      <Stack gap={gap} style={large ? ROOMY : SHARING}>
        {children}
      </Stack>
      {trailing}
    </Row>
  );
}
