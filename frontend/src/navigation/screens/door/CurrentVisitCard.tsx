import { MINUTE } from "@gym/contract/platform/durations";
import { usePresenceQuery } from "@/api/entryService";
import { Button, Card, Row, Stack, Text } from "@/components";
import { notificationPermission } from "@/device/notifications";
import { useOnScreen } from "@/hooks/useOnScreen";
import { usePermission } from "@/hooks/usePermission";
import { useI18n } from "@/i18n";
import { HelpButton } from "./help/HelpButton";
import { useLengthOfStay } from "./useLengthOfStay";
import { NUDGE_AFTER, useLeave, useOpenVisit } from "./useOpenVisit";

export function CurrentVisitCard() {
  const { t, format } = useI18n();
  const lengthOfStay = useLengthOfStay();
  const notifications = usePermission(notificationPermission);
  const open = useOpenVisit();
  const leave = useLeave();
  // Staff may close the visit, and so may a scan that was made with no signal.
  usePresenceQuery(undefined, {
    pollingInterval: useOnScreen() && open ? MINUTE : 0,
  });
  if (!open) return null;

  const { visit, elapsed } = open;
  const overdue = elapsed >= NUDGE_AFTER;
  return (
    <Card aria-label={t("entry.visit.label")}>
      <Row wrap gap="md" justify="space-between">
        <Stack
          gap="xxs"
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: "50%" }}
        >
          <Text variant="overline">
            {t(overdue ? "entry.nudge.title" : "entry.visit.inside")}
          </Text>
          <Text variant="section">{visit.locationName}</Text>
          <Text variant="caption" tabular>
            {t("entry.visit.since", {
              time: format.time(visit.entryAt, visit.utcOffsetMinutes),
              stay: lengthOfStay(elapsed),
            })}
          </Text>
        </Stack>
        <Button
          small
          variant="outlined"
          label={t("entry.visit.leave")}
          onPress={() => leave(visit)}
        />
      </Row>
      {overdue && <Text variant="caption">{t("entry.nudge.why")}</Text>}
      {!overdue && notifications.state === "askable" && (
        <Button
          variant="text"
          icon="notifications-outline"
          label={t("entry.nudge.offer")}
          onPress={() => void notifications.request()}
        />
      )}
      <HelpButton />
    </Card>
  );
}
