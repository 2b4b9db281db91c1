import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Chevron, Icon, Tappable, Text } from "@/components";
import { useI18n } from "@/i18n";
import { isWaiting } from "@/store/logQueue/changes";
import {
  logQueue,
  queueIsOnDisk,
  queueIsStalled,
} from "@/store/logQueue/queue";
import { radius, size, space, stroke, useTheme } from "@/theme";

/** Sits above the tabs while logs are held up. One that is sent at the first try never shows it. */
export function UnsentLogsPill() {
  const { colors } = useTheme();
  const { t } = useI18n();
  const navigation = useNavigation();
  const changes = logQueue.useValue();
  const isStalled = queueIsStalled.useValue();
  const isOnDisk = queueIsOnDisk.useValue();

  const waiting = changes.filter(isWaiting).length;
  const setAside = changes.length - waiting;
  if (setAside === 0 && !(isStalled && waiting > 0)) return null;

  const needsMember = setAside > 0 || !isOnDisk;
  const counted =
    setAside > 0
      ? t("logs.setAside", { count: setAside })
      : t("logs.waiting", { count: waiting });
  const message = isOnDisk ? counted : t("logs.notOnDisk");
  return (
    <Tappable
      aria-label={message}
      aria-live="polite"
      onPress={() => navigation.navigate("UnsentLogs")}
      style={[
        styles.pill,
        {
          backgroundColor: colors.card,
          borderColor: needsMember ? colors.dangerText : colors.border,
        },
      ]}
    >
      <Icon
        name={needsMember ? "alert-circle-outline" : "cloud-upload-outline"}
        color={needsMember ? "dangerText" : "ink"}
      />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      <Chevron />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginHorizontal: space.gutter,
    marginVertical: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.feature,
    borderWidth: stroke.thin,
  },
  message: { flex: 1 },
});
