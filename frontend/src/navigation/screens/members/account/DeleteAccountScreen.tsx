import {
  memberRoutes,
  type Member,
} from "@gym/contract/members/accounts/member";
import {
  useDeleteAccountMutation,
  useDeletionPreviewQuery,
} from "@/api/accountService";
import { callRoute } from "@/api/callRoute";
import { deletedMemberId } from "@/api/credentials";
import { isRetryable } from "@/api/failure";
import { QueryView, RowCard, SettingsGroup, ValueRow } from "@/components";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useOpenLink } from "@/hooks/useOpenLink";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useI18n } from "@/i18n";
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
    try {
      await deleteAccount({ body }).unwrap();
      deletedMemberId.set(me.id);
    } catch (error) {
      // If only the reply was lost, any request now learns that the account has gone.
      if (isRetryable(error))
        await callRoute(memberRoutes.me, undefined).catch(() => {});
      throw error;
    }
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
