import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import {
  edgeOf,
  fillOf,
  radius,
  size,
  space,
  stroke,
  useTheme,
  type ColorName,
} from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const LOOKS = {
  filled: { fill: "ink", text: "onInk" },
  outlined: { border: "ink", text: "ink" },
  danger: { fill: "dangerText", text: "onInk" },
  text: { text: "secondary" },
  dangerText: { text: "dangerText" },
} as const;

interface Look {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  /** As wide as its label, for use inside cards and rows. */
  small?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name than the label, such as "Book golf". */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  variant = "filled",
  small,
  icon,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const { colors } = useTheme();
  const { text, fill, border }: Look = LOOKS[variant];
  const compact = small || !(fill ?? border);

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      dimWhenDisabled={!busy}
      {...rest}
      style={[
        styles.button,
        compact && styles.compact,
        fill && fillOf(colors[fill]),
        border && [styles.outlined, edgeOf(colors[border])],
        style,
      ]}
    >
      {icon && !busy && (
        <Icon
          name={icon}
          color={text}
          size={compact ? size.iconSmall : size.icon}
        />
      )}
      <Text
        variant={compact ? "strong" : fill ? "button" : "option"}
        color={text}
        align="center"
        style={busy && styles.hidden}
      >
        {label}
      </Text>
      {busy && (
        <ActivityIndicator
          aria-hidden
          color={colors[text]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  compact: {
    minHeight: size.target,
    minWidth: size.target,
    paddingHorizontal: space.lg,
    borderRadius: radius.row,
  },
  outlined: { borderWidth: stroke.choice },
  hidden: { opacity: 0 },
});
