import { undoCancellation } from "@/api/membershipService";
import { showToast } from "@/components";
import { useI18n } from "@/i18n";
import { useMembershipAction } from "./useMembershipAction";

export function useUndoCancellation(onUndone?: () => void) {
  const { t } = useI18n();
  const { run, busy, error } = useMembershipAction(() => {
    showToast(t("membership.undo.done"));
    onUndone?.();
  });
  const onPress = () => void run(undoCancellation);
  return {
    error,
    action: { label: t("membership.undo.label"), onPress, busy },
  };
}
