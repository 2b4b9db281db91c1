import { StyleSheet, View } from "react-native";
import { refreshShownData } from "@/api/connection";
import { BrandMark, Row, Screen, Text } from "@/components";
import { useToday } from "@/hooks/useToday";
import { useI18n } from "@/i18n";
import { home } from "@/i18n/strings/home";
import { size, space } from "@/theme";
import { daysBetween } from "@/utils/dates";
import { HOME_BUTTONS, HOME_CARDS } from "./homeParts";

const LINES = Object.keys(home.en.lines) as (keyof typeof home.en.lines)[];

const lineFor = (day: string) =>
  LINES[daysBetween("2000-01-01", day) % LINES.length] ?? "five";

const mounted = (parts: typeof HOME_CARDS) =>
  Object.entries(parts).map(([name, Part]) => <Part key={name} />);

export function HomeScreen() {
  const { t, format } = useI18n();
  const today = useToday();

  return (
    <Screen onRefresh={refreshShownData}>
      <Row justify="space-between">
        <BrandMark size={size.target} />
        <Row>{mounted(HOME_BUTTONS)}</Row>
      </Row>
      <View style={styles.hero}>
        <Text variant="overline" align="center">
          {format.day(today, "long")}
        </Text>
        <Text variant="serif" align="center" heading={1}>
          {t(`home.lines.${lineFor(today)}`)}
        </Text>
      </View>
      {mounted(HOME_CARDS)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.sm,
    paddingTop: space.lg,
    paddingBottom: space.gutter,
    paddingHorizontal: space.md,
  },
});
