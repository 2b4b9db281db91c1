import type { Visit } from "@gym/contract/door/entry/visit";
import { Notice } from "@/components";
import { useI18n } from "@/i18n";
import { useLeave } from "../useOpenVisit";

/** For a member who is inside and can get no code to scan out with. */
export function WayOut({ visit }: { visit: Visit }) {
  const { t } = useI18n();
  const leave = useLeave();
  return (
    <Notice
      icon="exit-outline"
      title={t("entry.wayOut.title")}
      message={t("entry.wayOut.message", { gym: visit.locationName })}
      action={{ label: t("entry.visit.leave"), onPress: () => leave(visit) }}
    />
  );
}
