import { useEffect, useState, type PropsWithChildren } from "react";
import { Animated } from "react-native";
import { useReduceMotion } from "@/hooks/useReduceMotion";
import { duration, opacity } from "@/theme";

export function Pulse({ children }: PropsWithChildren) {
  const reduceMotion = useReduceMotion();
  const [strength] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (reduceMotion) return;
    const fadeTo = (toValue: number) =>
      Animated.timing(strength, {
        toValue,
        duration: duration.fill,
        useNativeDriver: true,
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
