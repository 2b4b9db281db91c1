import type { Member } from "@gym/contract/members/accounts/member";
import { newPassword } from "@gym/contract/platform/fields";
import { z } from "zod";
import { useChangePasswordMutation } from "@/api/accountService";
import { showToast } from "@/components";
import { useFindingOut } from "@/hooks/useFindingOut";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useGoBack } from "@/hooks/useGoBack";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useI18n } from "@/i18n";
import { PasswordField } from "@/navigation/onboarding/fields";
import { EditPage, WithMember } from "./components/EditPage";
import { BLANK_PROOF, ProofFields, useProof } from "./components/proof";

function PasswordForm({ me }: { me: Member }) {
  const { t } = useI18n();
  const goBack = useGoBack();
  const proof = useProof(me);
  const [changePassword] = useChangePasswordMutation();
  const findOut = useFindingOut();
  const form = useSchemaForm(proof.schema.and(z.object({ newPassword })), {
    ...BLANK_PROOF,
    newPassword: "",
  });
  const submission = useFormSubmit(form, async (body) => {
    await findOut(
      () => changePassword({ body }).unwrap(),
      () =>
        changePassword({
          body: { password: body.newPassword, newPassword: body.newPassword },
        }).unwrap(),
    );
    showToast(t("account.password.changed"));
    goBack();
  });

  return (
    <EditPage
      title={t("account.password.title")}
      subtitle={t("account.password.subtitle")}
      action={{ disabled: !proof.ready }}
      submission={submission}
    >
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t("account.field.newPassword")}
      />
      <ProofFields
        control={form.control}
        proof={proof}
        onSubmit={submission.submit}
      />
    </EditPage>
  );
}

export const PasswordScreen = () => (
  <WithMember>{(me) => <PasswordForm me={me} />}</WithMember>
);
