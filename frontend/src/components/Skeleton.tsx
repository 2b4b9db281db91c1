import { useEffect, useState } from "react";
import { Animated, Platform, type DimensionValue } from "react-native";
import { useReduceMotion } from "../hooks/useReduceMotion";
import { useI18n } from "../i18n";
import { duration, opacity, radius, space, useTheme } from "../theme";
import { Card } from "./Card";
import { Stack } from "./Stack";

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  shape?: keyof typeof radius;
}

export function Skeleton({
  width = "100%",
  height = space.lg,
  shape = "bar",
}: SkeletonProps) {
  const { colors } = useTheme();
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
    <Animated.View
      style={{
        width,
        height,
        borderRadius: radius[shape],
        backgroundColor: colors.track,
        opacity: strength,
      }}
    />
  );
}

export function SkeletonCards({ count = 3 }: { count?: number }) {
  const { t } = useI18n();
  return (
    <Stack accessible role="progressbar" aria-label={t("common.loading")}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} shape="row">
          <Skeleton width="55%" />
          <Skeleton width="35%" height={space.md} />
        </Card>
      ))}
    </Stack>
  );
}
