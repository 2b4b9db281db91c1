import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import {
  maxFontScale,
  sharedStyle,
  textFace,
  useTheme,
  type ColorName,
  type TextVariant,
} from "@/theme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
  /** For figures that change, so that they don't jiggle. */
  tabular?: boolean;
}

const inColor = sharedStyle("color");
const alignedTo = sharedStyle("textAlign");

export function Text({
  variant = "body",
  color,
  align,
  heading,
  tabular,
  maxFontSizeMultiplier = maxFontScale[variant],
  style,
  ...rest
}: TextProps) {
  const { colors } = useTheme();
  const usualColor =
    variant === "overline" || variant === "caption" ? "secondary" : "ink";
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...(heading && { role: "heading", "aria-level": heading })}
      {...rest}
      style={[
        textFace(variant, maxFontSizeMultiplier ?? undefined),
        styles.shrink,
        inColor(colors[color ?? usualColor]),
        alignedTo(align),
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  tabular: { fontVariant: ["tabular-nums"] },
});
