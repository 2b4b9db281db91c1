import { Pill } from "@/components";
import { useI18n } from "@/i18n";
import type { SyncState } from "@/store/logQueue/changes";

/** Marks a log that the server does not have yet. */
export function UnsentMark({ state }: { state: SyncState }) {
  const { t } = useI18n();
  if (state === "sent") return null;
  return (
    <Pill
      label={t(`logs.state.${state}`)}
      tone={state === "waiting" ? "neutral" : "danger"}
    />
  );
}
