import type { HealthReport } from "../jobs/sweeper";
import type { Platform } from "../platform";
import { clearAlert, raiseAlert } from "./alerts";

export const reportFailingWork =
  ({ db, clock }: Platform): HealthReport =>
  (subject, isFailing) => {
    const cause = { kind: "work_failing", subject, at: clock.now() } as const;
    const text = {
      en: `The background work “${subject}” is failing, and is being tried again. The server's log has the reason.`,
      ja: `バックグラウンド処理「${subject}」が失敗し、再試行中です。原因はサーバーのログを確認してください。`,
    };
    return isFailing
      ? raiseAlert(db, { ...cause, text })
      : clearAlert(db, cause);
  };
