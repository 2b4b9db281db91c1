import Ionicons from "@expo/vector-icons/Ionicons";
import { size as sizes, useTheme, type ColorName } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = sizes.icon, color = "ink" }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
