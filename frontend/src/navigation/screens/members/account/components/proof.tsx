import { oneTimeCode } from "@gym/contract/members/accounts/contact";
import type { Proof } from "@gym/contract/members/accounts/credentials";
import type { Member } from "@gym/contract/members/accounts/member";
import { givenPassword } from "@gym/contract/platform/fields";
import { useState } from "react";
import type { Control, FieldValues, Path } from "react-hook-form";
import { z } from "zod";
import { useSendIdentityCodeMutation } from "@/api/accountService";
import { Button, SectionHeader } from "@/components";
import { useCodeDelivery } from "@/hooks/useCodeDelivery";
import { useI18n } from "@/i18n";
import { CodeField, PasswordField } from "@/navigation/onboarding/fields";

export const BLANK_PROOF = { password: "", code: "" };

/** Asks for the password, or for a code when there is none or it is forgotten. */
export function useProof(me: Member) {
  const [byCode, setByCode] = useState(!me.hasPassword);
  const delivery = useCodeDelivery();
  const [sendIdentityCode] = useSendIdentityCodeMutation();
  const schema: z.ZodType<Proof, Proof> = byCode
    ? z.object({ code: oneTimeCode })
    : z.object({ password: givenPassword });

  return {
    schema,
    byCode,
    /** False until a code has been asked for, when there is nothing to type yet. */
    ready: !byCode || delivery.sent !== null,
    delivery,
    sendCode: () => delivery.follow(sendIdentityCode()),
    switchWay: me.hasPassword ? () => setByCode(!byCode) : undefined,
  };
}

interface ProofFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  proof: ReturnType<typeof useProof>;
  onSubmit?: () => void;
}

export function ProofFields<Values extends Proof, Output>({
  control,
  proof,
  onSubmit,
}: ProofFieldsProps<Values, Output>) {
  const { t } = useI18n();
  const { byCode, delivery, sendCode, switchWay } = proof;
  return (
    <>
      <SectionHeader title={t("account.proof.title")} />
      {byCode ? (
        <CodeField
          control={control}
          name={"code" as Path<Values>}
          delivery={delivery}
          onSend={sendCode}
          onSubmitEditing={onSubmit}
        />
      ) : (
        <PasswordField
          control={control}
          name={"password" as Path<Values>}
          label={t("account.field.currentPassword")}
          onSubmitEditing={onSubmit}
        />
      )}
      {switchWay && (
        <Button
          variant="text"
          label={t(
            byCode ? "account.proof.usePassword" : "account.proof.useCode",
          )}
          onPress={switchWay}
        />
      )}
    </>
  );
}
