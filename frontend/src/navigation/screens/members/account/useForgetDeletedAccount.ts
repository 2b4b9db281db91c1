import { useEffect } from "react";
import { deletedMemberId, saveCredentials } from "@/api/credentials";
import { showToast } from "@/components";
import { translate } from "@/i18n/translate";
import { joinIntent } from "@/navigation/onboarding/draft";
import { kindOf } from "@/store/logQueue/logKinds";
import { logQueue } from "@/store/logQueue/queue";
import { wipeMemberValues } from "@/store/savedValue";

async function forget(memberId: string) {
  const unsent = logQueue.get();
  await saveCredentials(null);
  for (const change of unsent) kindOf(change).release?.(change.log);
  await Promise.all([wipeMemberValues(memberId), joinIntent.clear()]);
  showToast(translate("account.deletion.done"));
}

/** Clears the phone of an account, whether it was deleted here, elsewhere, or with a reply that never came. */
export function useForgetDeletedAccount() {
  useEffect(() => deletedMemberId.subscribe((id) => id && void forget(id)), []);
}
