import { useId } from "react";
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { isSecondTap } from "@/device/secondTap";
import { opacity } from "@/theme";

export interface TappableProps extends Omit<
  PressableProps,
  "style" | "onPress"
> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** False where the disabled look is drawn some other way. */
  dimWhenDisabled?: boolean;
}

let lastPressed = "";
const notePress = (control: string) => (lastPressed = control);

/** The base of every control: a button by default, dimmed while pressed. */
export function Tappable({
  role = "button",
  style,
  onPress,
  dimWhenDisabled = true,
  ...rest
}: TappableProps) {
  const control = useId() + (rest["aria-label"] ?? "");
  // The second half of a double tap must not press what the first put under the thumb.
  const press = (event?: GestureResponderEvent) => {
    if (event && isSecondTap(event) && control !== lastPressed) return;
    notePress(control);
    onPress?.();
  };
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
      onPress={press}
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
