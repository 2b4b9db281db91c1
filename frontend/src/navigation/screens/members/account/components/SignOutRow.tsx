import { useState } from "react";
import { signOut } from "@/api/authService";
import { ConfirmSheet, DangerRow, SettingsGroup } from "@/components";
import { useI18n } from "@/i18n";
import { logQueue } from "@/store/logQueue/queue";
import { joinIntent } from "@/navigation/onboarding/draft";

export function SignOutRow() {
  const { t } = useI18n();
  const [asking, setAsking] = useState(false);
  const unsent = logQueue.useValue().length;

  function confirm() {
    setAsking(false);
    void joinIntent.clear();
    void signOut();
  }

  return (
    <>
      <SettingsGroup>
        <DangerRow
          label={t("account.signOut.action")}
          onPress={() => setAsking(true)}
        />
      </SettingsGroup>
      <ConfirmSheet
        visible={asking}
        title={t("account.signOut.title")}
        message={
          unsent > 0
            ? t("account.signOut.unsent", { count: unsent })
            : t("account.signOut.message")
        }
        confirmLabel={t("account.signOut.action")}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
