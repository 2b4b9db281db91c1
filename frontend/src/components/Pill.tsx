import { StyleSheet, View } from "react-native";
import { useI18n } from "@/i18n";
import { edgeOf, fillOf, radius, size, space, stroke, useTheme } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const TONES = {
  neutral: { fill: "pill", text: "onPill", dot: null },
  ink: { fill: "ink", text: "onInk", dot: null },
  good: { fill: "card", text: "goodText", dot: "good" },
  caution: { fill: "card", text: "cautionText", dot: "caution" },
  danger: { fill: "card", text: "dangerText", dot: "danger" },
} as const;

interface PillProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  testID?: string;
}

export function Pill({ label, tone = "neutral", icon, testID }: PillProps) {
  const { colors } = useTheme();
  const { fill, text, dot } = TONES[tone];
  return (
    <View testID={testID} style={styles.holder}>
      <View
        style={[
          styles.pill,
          fillOf(colors[fill]),
          edgeOf(colors[dot ? "hairline" : fill]),
        ]}
      >
        {icon ? (
          <Icon name={icon} size={size.iconSmall} color={text} />
        ) : (
          dot && <View style={[styles.dot, fillOf(colors[dot])]} />
        )}
        <Text variant="label" color={text}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export const CROWD_TONES = {
  low: "good",
  medium: "caution",
  high: "danger",
} as const;

/** A missing level reads "Unavailable". */
export function CrowdPill({
  level,
}: {
  level: keyof typeof CROWD_TONES | null | undefined;
}) {
  const { t } = useI18n();
  const word = t(`common.crowd.${level ?? "unavailable"}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t("common.crowd.label", { level: word })}
    >
      <Pill label={word} tone={level ? CROWD_TONES[level] : "neutral"} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its label in a column, without fixing its place in a row.
  holder: { flexDirection: "row", maxWidth: "100%" },
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs + space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.group,
    borderWidth: stroke.thin,
  },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.round },
});
