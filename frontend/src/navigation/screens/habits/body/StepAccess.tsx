import { Button, Row, RowCard } from "@/components";
import { healthStore } from "@/device/health";
import { usePermission } from "@/hooks/usePermission";
import { useI18n } from "@/i18n";
import { stepPermission } from "./stepImport";

/** Typing steps in, and whatever stands between the member and automatic ones. */
export function StepAccess({ onEnter }: { onEnter: () => void }) {
  const { t } = useI18n();
  const { state, request } = usePermission(stepPermission);
  const { name, openSettings } = healthStore;
  const enter = { label: t("body.steps.enter"), onPress: onEnter };
  if (!state || state === "granted")
    return <Button variant="outlined" {...enter} />;

  const [title, detail] = (
    {
      askable: ["askTitle", "ask"],
      denied: ["deniedTitle", name],
      unavailable:
        name === "browser"
          ? (["browserTitle", "browser"] as const)
          : (["missingTitle", "missing"] as const),
    } as const
  )[state];
  return (
    <RowCard
      icon="footsteps-outline"
      title={t(`body.access.${title}`)}
      detail={t(`body.access.${detail}`)}
    >
      <Row wrap justify="flex-end">
        <Button small variant="outlined" {...enter} />
        {state === "askable" && (
          <Button
            small
            label={t("common.continue")}
            onPress={() => void request()}
          />
        )}
        {state === "denied" && openSettings && (
          <Button
            small
            label={t("common.openSettings")}
            onPress={openSettings}
          />
        )}
      </Row>
    </RowCard>
  );
}
