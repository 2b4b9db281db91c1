import { StyleSheet } from "react-native";

export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  huge: 48,
} as const;

export const radius = {
  bar: 4,
  badge: 8,
  row: 12,
  button: 14,
  option: 16,
  group: 20,
  feature: 24,
  dialog: 28,
  round: 999,
} as const;

export const size = {
  dot: 8,
  iconSmall: 16,
  icon: 22,
  badge: 28,
  disc: 36,
  /** The least that a thumb can hit. */
  target: 44,
  iconLarge: 48,
  field: 52,
  button: 54,
  option: 60,
  ring: 68,
  hero: 96,
  chart: 200,
  dialog: 400,
  column: 460,
} as const;

export const stroke = {
  hairline: StyleSheet.hairlineWidth,
  thin: 1,
  choice: 1.5,
  track: 4,
  bar: 6,
} as const;

export const opacity = { pressed: 0.7, disabled: 0.4 } as const;

export const shadow = {
  raised: { boxShadow: "0 2px 8px rgba(0,0,0,0.07)" },
  floating: { boxShadow: "0 8px 24px rgba(0,0,0,0.22)" },
} as const;

export const duration = { quick: 200, doubleTap: 300, fill: 600 } as const;
