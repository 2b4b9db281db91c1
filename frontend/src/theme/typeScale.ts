import { StyleSheet, type TextStyle } from "react-native";

export const SERIF_FAMILY = "LibreCaslonText";

const face = (
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle["fontWeight"],
  letterSpacing = 0,
): TextStyle & { fontSize: number; lineHeight: number } => ({
  fontSize,
  lineHeight,
  fontWeight,
  letterSpacing,
});

const tabular: Pick<TextStyle, "fontVariant"> = {
  fontVariant: ["tabular-nums"],
};

export const typeScale = StyleSheet.create({
  giant: { ...face(84, 92, "700", -3), ...tabular },
  figure: { ...face(48, 54, "700", -2), ...tabular },
  headline: face(36, 41, "700", -1.2),
  title: face(32, 37, "700", -1),
  serif: { ...face(30, 38, "400", -0.2), fontFamily: SERIF_FAMILY },
  feature: face(26, 31, "700", -0.8),
  metric: { ...face(22, 27, "700", -0.5), ...tabular },
  section: face(18, 24, "700", -0.3),
  button: face(17, 22, "700", -0.2),
  option: face(17, 22, "600", -0.2),
  row: face(16, 22, "600"),
  input: face(16, 22, "400"),
  body: face(15, 22, "400"),
  strong: face(15, 22, "600"),
  label: face(13, 18, "600"),
  caption: face(13, 18, "400"),
  overline: { ...face(12, 16, "600", 1.2), textTransform: "uppercase" },
  tiny: face(11, 14, "600"),
});

export type TextVariant = keyof typeof typeScale;

/** Reading text grows freely with the system's setting; text that is already large grows less. */
export const maxFontScale: Partial<Record<TextVariant, number>> = {
  giant: 1,
  figure: 1.2,
  headline: 1.4,
  title: 1.5,
  serif: 1.5,
  feature: 1.6,
};
