import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { size, space, useLargeText } from "@/theme";
import { Row, Stack } from "./Stack";

interface BesideProps extends PropsWithChildren {
  trailing?: ReactNode;
  gap?: keyof typeof space;
}

/** In a `Row`: lines of words and something after them, which drops below when large text needs the room. */
export function Beside({ trailing, gap = "xxs", children }: BesideProps) {
  const large = useLargeText();
  return (
    <Row wrap={large} gap="md" style={styles.row}>
      <Stack gap={gap} style={large ? styles.roomy : styles.sharing}>
        {children}
      </Stack>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexBasis: 0, rowGap: space.sm },
  sharing: { flex: 1 },
  roomy: { flexGrow: 1, flexShrink: 1, flexBasis: 2 * size.hero },
});
