import { useEffect, useRef, useState, type PropsWithChildren } from "react";
import { ActivityIndicator, Animated, StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useReduceMotion } from "@/hooks/useReduceMotion";
import { useI18n } from "@/i18n";
import {
  duration,
  radius,
  size as sizes,
  stroke,
  useTheme,
  type ColorName,
} from "@/theme";

interface ProgressProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: ColorName;
}

const clamped = (value: number) => Math.min(1, Math.max(0, value || 0));

const progressRole = (label: string, share: number) =>
  ({
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.round(share * 100),
  }) as const;

export function ProgressBar({
  value,
  label,
  color = "ink",
  thin,
}: ProgressProps & { thin?: boolean }) {
  const { colors } = useTheme();
  const reduceMotion = useReduceMotion();
  const share = clamped(value);
  const [filled] = useState(() => new Animated.Value(share));
  const target = useRef(share);

  useEffect(() => {
    if (target.current === share) return;
    target.current = share;
    Animated.timing(filled, {
      toValue: share,
      duration: reduceMotion ? 0 : duration.fill,
      useNativeDriver: false,
    }).start();
  }, [filled, share, reduceMotion]);

  const width = filled.interpolate({
    inputRange: [0, 1],
    outputRange: ["0%", "100%"],
  });
  return (
    <View
      {...progressRole(label, share)}
      style={[
        styles.track,
        {
          height: thin ? stroke.track : stroke.bar,
          backgroundColor: colors.track,
        },
      ]}
    >
      <Animated.View
        style={[styles.fill, { width, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

/** Fills clockwise from the top, around its children. */
export function Ring({
  value,
  label,
  color = "ink",
  size = sizes.ring,
  children,
}: PropsWithChildren<ProgressProps & { size?: number }>) {
  const { colors } = useTheme();
  const share = clamped(value);
  const strokeWidth = size < sizes.ring ? stroke.track : stroke.bar;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    fill: "none",
    strokeWidth,
  };
  const around = 2 * Math.PI * circle.r;

  return (
    <View
      {...progressRole(label, share)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[around * share, around]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

export function Spinner({ large }: { large?: boolean }) {
  const { colors } = useTheme();
  const { t } = useI18n();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      size={large ? "large" : "small"}
      color={colors.ink}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: "stretch",
    borderRadius: radius.round,
    overflow: "hidden",
  },
  fill: { height: "100%", borderRadius: radius.round },
  ring: { alignItems: "center", justifyContent: "center" },
  arc: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
