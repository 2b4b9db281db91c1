import type { GestureResponderEvent } from "react-native";

/** A browser counts the clicks of a series itself. */
export const isSecondTap = ({ nativeEvent }: GestureResponderEvent) =>
  (nativeEvent as unknown as UIEvent).detail > 1;
