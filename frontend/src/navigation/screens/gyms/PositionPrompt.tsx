import { Banner, IconButton } from "@/components";
import { openSystemSettings } from "@/device/systemSettings";
import { usePosition } from "@/hooks/usePosition";
import { useI18n } from "@/i18n";
import { savedValue } from "@/store/savedValue";

const dismissed = savedValue({
  key: "position-hint-dismissed",
  version: 1,
  initial: false,
  scope: "session",
});

/** Says why the position is wanted before the system asks, and what to do when it is not to be had. */
export function PositionPrompt() {
  const { t } = useI18n();
  const { permission, request, failed, locate } = usePosition();
  const hidden = dismissed.useValue();

  if (permission === "askable")
    return (
      <Banner
        icon="navigate-outline"
        message={t("gyms.position.why")}
        action={{
          label: t("gyms.position.allow"),
          onPress: () => void request(),
        }}
      />
    );
  if (failed)
    return (
      <Banner
        icon="navigate-outline"
        message={t("gyms.position.failed")}
        action={{ label: t("common.retry"), onPress: locate }}
      />
    );
  if (permission !== "denied" || hidden) return null;
  return (
    <Banner
      icon="navigate-outline"
      message={t("gyms.position.denied")}
      action={
        openSystemSettings
          ? { label: t("common.openSettings"), onPress: openSystemSettings }
          : undefined
      }
    >
      <IconButton
        variant="plain"
        icon="close"
        label={t("common.notNow")}
        onPress={() => void dismissed.set(true)}
      />
    </Banner>
  );
}
