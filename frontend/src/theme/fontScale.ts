import { useWindowDimensions, type TextStyle } from "react-native";
import { browserTextScale } from "@/device/browserTextScale";
import { maxFontScale, typeScale, type TextVariant } from "./typeScale";

const LARGE_TEXT = 1.3;

/** How much the member has enlarged text, on a phone or in a browser. */
export const useFontScale = () =>
  useWindowDimensions().fontScale * browserTextScale;

/** True once things that share a line need a line each. */
export const useLargeText = () => useFontScale() > LARGE_TEXT;

/** A variant's style, enlarged in a browser as a phone would enlarge it. */
export function textFace(
  variant: TextVariant,
  most = maxFontScale[variant] ?? Infinity,
): TextStyle {
  const face = typeScale[variant];
  const scale = Math.min(browserTextScale, most);
  if (scale === 1) return face;
  return {
    ...face,
    fontSize: face.fontSize * scale,
    lineHeight: face.lineHeight * scale,
  };
}
