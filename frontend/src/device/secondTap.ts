import type { GestureResponderEvent } from "react-native";
import { duration, size } from "@/theme/tokens";

let last = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/** Whether a press is the second half of a double tap. Call it for every press. */
export function isSecondTap({ nativeEvent }: GestureResponderEvent) {
  const { timestamp, pageX, pageY } = nativeEvent;
  const first = last;
  last = { timestamp, pageX, pageY };
  return (
    timestamp - first.timestamp < duration.doubleTap &&
    Math.hypot(pageX - first.pageX, pageY - first.pageY) < size.target
  );
}
