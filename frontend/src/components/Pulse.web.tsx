import type { PropsWithChildren } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { useReduceMotion } from "@/hooks/useReduceMotion";
import { duration, opacity } from "@/theme";

/** In a browser `Animated` renders at every frame, which holds up the content that is awaited. */
export function Pulse({ children }: PropsWithChildren) {
  const reduceMotion = useReduceMotion();
  return <View style={!reduceMotion && styles.pulse}>{children}</View>;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ to: { opacity: opacity.disabled } }],
    animationDuration: `${duration.fill}ms`,
    animationDirection: "alternate",
    animationIterationCount: "infinite",
    animationTimingFunction: "ease-in-out",
  } as ViewStyle,
});
