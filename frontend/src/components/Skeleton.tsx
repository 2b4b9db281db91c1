import { useEffect, useState, type PropsWithChildren } from "react";
import { Animated, Platform, View, type DimensionValue } from "react-native";
import { useReduceMotion } from "@/hooks/useReduceMotion";
import { useI18n } from "@/i18n";
import { duration, opacity, radius, space, useTheme } from "@/theme";
import { Card } from "./Card";
import { Stack } from "./Stack";

/** One for a whole group: in a browser each pulse renders at every frame. */
function Pulse({ children }: PropsWithChildren) {
  const reduceMotion = useReduceMotion();
  const [strength] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (reduceMotion) return;
    const fadeTo = (toValue: number) =>
      Animated.timing(strength, {
        toValue,
        duration: duration.fill,
        useNativeDriver: Platform.OS !== "web",
      });
    const pulse = Animated.loop(
      Animated.sequence([fadeTo(opacity.disabled), fadeTo(1)]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [strength, reduceMotion]);

  return (
    <Animated.View style={{ opacity: strength }}>{children}</Animated.View>
  );
}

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
