import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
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

const HEADLINES: TextVariant[] = ["title", "feature", "section", "serif"];
// Japanese has no spaces, so a browser would otherwise break a line inside a word. One too wide for a line still breaks.
const BY_PHRASE = Platform.select({
  web: { wordBreak: "auto-phrase", overflowWrap: "anywhere" },
});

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
  const isHeadline = heading !== undefined || HEADLINES.includes(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...(heading && { role: "heading", "aria-level": heading })}
      {...(isHeadline && { lineBreakStrategyIOS: "standard" })}
      {...rest}
      style={[
        textFace(variant, maxFontSizeMultiplier ?? undefined),
        styles.shrink,
        isHeadline && styles.byPhrase,
        inColor(colors[color ?? usualColor]),
        alignedTo(align),
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  byPhrase: { ...BY_PHRASE } as TextStyle,
  shrink: { flexShrink: 1 },
  tabular: { fontVariant: ["tabular-nums"] },
});
