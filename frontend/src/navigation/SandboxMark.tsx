import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useConfigQuery } from "@/api/configService";
import { Text } from "@/components";
import { useI18n } from "@/i18n";
import { radius, space, useTheme } from "@/theme";

export function SandboxMark() {
  const { data: config } = useConfigQuery();
  const { top } = useSafeAreaInsets();
  const { colors } = useTheme();
  const { t } = useI18n();
  if (config?.mode !== "sandbox") return null;

  return (
    <View
      role="complementary"
      style={[
        styles.mark,
        { top: top + space.xxs, backgroundColor: colors.pill },
      ]}
    >
      <Text variant="tiny" color="onPill" maxFontSizeMultiplier={1}>
        {t("common.sandbox")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: "absolute",
    alignSelf: "center",
    pointerEvents: "none",
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
  },
});
