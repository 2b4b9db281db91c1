import { View, type DimensionValue } from "react-native";
import { useI18n } from "@/i18n";
import { radius, space, useTheme } from "@/theme";
import { Card } from "./Card";
import { Pulse } from "./Pulse";
import { Stack } from "./Stack";

function Bar(size: { width?: DimensionValue; height: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        ...size,
        borderRadius: radius.bar,
        backgroundColor: colors.track,
      }}
    />
  );
}

export const Skeleton = ({ height }: { height: number }) => (
  <Pulse>
    <Bar height={height} />
  </Pulse>
);

export function SkeletonCards({ count = 3 }: { count?: number }) {
  const { t } = useI18n();
  return (
    <Pulse>
      <Stack accessible role="progressbar" aria-label={t("common.loading")}>
        {Array.from({ length: count }, (_, index) => (
          <Card key={index} shape="row">
            <Bar width="55%" height={space.lg} />
            <Bar width="35%" height={space.md} />
          </Card>
        ))}
      </Stack>
    </Pulse>
  );
}
