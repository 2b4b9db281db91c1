import type { Member } from "@gym/contract/members/accounts/member";
import {
  useDeleteAccountMutation,
  useDeletionPreviewQuery,
} from "@/api/accountService";
import { signOut } from "@/api/authService";
import {
  QueryView,
  RowCard,
  SettingsGroup,
  showToast,
  ValueRow,
} from "@/components";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useOpenLink } from "@/hooks/useOpenLink";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useI18n } from "@/i18n";
import { kindOf } from "@/store/logQueue/logKinds";
import { logQueue } from "@/store/logQueue/queue";
import { wipeMemberValues } from "@/store/savedValue";
import { joinIntent } from "@/navigation/onboarding/draft";
import { EditPage, WithMember } from "./components/EditPage";
import { BLANK_PROOF, ProofFields, useProof } from "./components/proof";

const CONSEQUENCES = [
  ["ends", "exit-outline"],
  ["erased", "trash-outline"],
  ["kept", "receipt-outline"],
] as const;

function DeletionForm({ me }: { me: Member }) {
  const { t } = useI18n();
  const openLink = useOpenLink();
  const preview = useDeletionPreviewQuery();
  const proof = useProof(me);
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useSchemaForm(proof.schema, BLANK_PROOF);
  const submission = useFormSubmit(form, async (body) => {
    await deleteAccount({ body }).unwrap();
    const unsent = logQueue.get();
    await signOut();
    for (const change of unsent) kindOf(change).release?.(change.log);
    await Promise.all([wipeMemberValues(me.id), joinIntent.clear()]);
    showToast(t("account.deletion.done"));
  });

  return (
    <EditPage
      title={t("account.deletion.title")}
      subtitle={t("account.deletion.subtitle")}
      action={{
        label: t("account.deletion.action"),
        variant: "danger",
        disabled: !proof.ready || !preview.data,
      }}
      submission={submission}
    >
      <QueryView compact query={preview}>
        {({ paidDaysGivenUp: count }) =>
          count > 0 && (
            <RowCard
              icon="warning-outline"
              title={t("account.deletion.paidDays", { count })}
              detail={t("account.deletion.cancelInstead")}
              onPress={() => openLink("/membership")}
            />
          )
        }
      </QueryView>
      <SettingsGroup>
        {CONSEQUENCES.map(([name, icon]) => (
          <ValueRow
            key={name}
            icon={icon}
            label={t(`account.deletion.${name}`)}
            detail={t(`account.deletion.${name}Detail`)}
          />
        ))}
      </SettingsGroup>
      <ProofFields control={form.control} proof={proof} />
    </EditPage>
  );
}

export const DeleteAccountScreen = () => (
  <WithMember>{(me) => <DeletionForm me={me} />}</WithMember>
);
