import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import { StyleSheet, View } from "react-native";
import { radius, size, space, stroke, useTheme } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { pressedState, Tappable } from "./Tappable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `plain` has no disc, for use inside fields and rows. */
  variant?: "round" | "filled" | "plain";
  /** Makes it a toggle, inverted when on. */
  selected?: boolean;
  /** A dot for something new; say so in the label too. */
  badge?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = "round",
  selected,
  badge,
  ...rest
}: IconButtonProps) {
  const { colors, scheme } = useTheme();
  const filled = variant === "filled" || selected;
  const round = variant === "round" && !filled;
  const glass = round && isLiquidGlassAvailable();

  return (
    <Tappable
      aria-label={label}
      {...(selected !== undefined && pressedState(selected))}
      {...rest}
      style={[
        styles.button,
        filled && { backgroundColor: colors.ink },
        round &&
          !glass && {
            backgroundColor: colors.card,
            borderColor: colors.hairline,
            borderWidth: stroke.hairline,
          },
      ]}
    >
      {glass && (
        <GlassView
          colorScheme={scheme}
          style={[StyleSheet.absoluteFill, styles.glass]}
        />
      )}
      <Icon name={icon} color={filled ? "onInk" : "ink"} />
      {badge && (
        <View style={[styles.badge, { backgroundColor: colors.danger }]} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  glass: { borderRadius: size.target / 2 },
  badge: {
    position: "absolute",
    top: space.sm,
    right: space.sm,
    width: size.dot,
    height: size.dot,
    borderRadius: radius.round,
  },
});
