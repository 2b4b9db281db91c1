import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { opacity } from "../theme";

export interface TappableProps extends Omit<
  PressableProps,
  "style" | "onPress"
> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** False where the disabled look is drawn some other way. */
  dimWhenDisabled?: boolean;
}

/** The base of every control: a button by default, dimmed while pressed. */
export function Tappable({
  role = "button",
  style,
  onPress,
  dimWhenDisabled = true,
  ...rest
}: TappableProps) {
  // In a browser Pressable answers the space bar for buttons alone.
  const spaceBar = role !== "button" && {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      if (event.key !== " " || rest.disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      {...spaceBar}
      {...rest}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        rest.disabled && dimWhenDisabled && { opacity: opacity.disabled },
      ]}
    />
  );
}

/** A toggle button's state, in the terms of both browsers and phones. */
export const pressedState = (selected: boolean) => ({
  "aria-pressed": selected,
  accessibilityState: { selected },
});
