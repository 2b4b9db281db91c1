import {
  authErrors,
  birthDate,
  passwordResetSchema,
} from "@gym/contract/members/accounts/auth";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import type { z } from "zod";
import {
  useResetPasswordMutation,
  useSendResetCodeMutation,
  useSignInMutation,
} from "@/api/authService";
import { toFailure } from "@/api/failure";
import { FormDateField, RetryBanner, showToast, StepFrame } from "@/components";
import { useCodeDelivery } from "@/hooks/useCodeDelivery";
import { useFindingOut } from "@/hooks/useFindingOut";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useStagedForm } from "@/hooks/useStagedForm";
import { useToday } from "@/hooks/useToday";
import { useI18n } from "@/i18n";
import {
  CodeField,
  ContactField,
  PasswordField,
} from "@/navigation/onboarding/fields";

const SCHEMAS = {
  ask: passwordResetSchema.pick({ email: true }),
  choose: passwordResetSchema.omit({ birthDate: true }),
  prove: passwordResetSchema.extend({ birthDate }),
};

type Props = StaticScreenProps<{ email?: string } | undefined>;

/** Resets and signs in. An unverified address may turn out to need the date of birth too. */
function useReset() {
  const { t } = useI18n();
  const [resetPassword] = useResetPasswordMutation();
  const [signIn] = useSignInMutation();
  const findOut = useFindingOut();
  const [needsBirthDate, setNeedsBirthDate] = useState(false);

  async function reset(body: z.output<typeof passwordResetSchema>) {
    const { email, password } = body;
    try {
      await findOut(
        () => resetPassword({ body }).unwrap(),
        () => signIn({ body: { email, password } }).unwrap(),
      );
      showToast(t("account.password.changed"));
    } catch (error) {
      if (toFailure(error).code !== authErrors.birth_date_needed.code)
        throw error;
      setNeedsBirthDate(true);
    }
  }
  return { reset, needsBirthDate };
}

function PasswordByCode({
  email = "",
  isFirst,
}: {
  email?: string;
  isFirst?: boolean;
}) {
  const { t } = useI18n();
  const today = useToday();
  const delivery = useCodeDelivery();
  const [sendResetCode] = useSendResetCodeMutation();
  const { reset, needsBirthDate } = useReset();
  const stage = delivery.sent ? "choose" : "ask";
  const words =
    isFirst && stage === "ask"
      ? "account.setUp"
      : (`joining.reset.${stage}` as const);
  const form = useStagedForm(
    SCHEMAS,
    delivery.sent && needsBirthDate ? "prove" : stage,
    { email, code: "", password: "", birthDate: "" },
  );
  const { control } = form;

  const sendCode = () =>
    delivery.follow(
      sendResetCode({ body: { email: form.getValues("email") } }),
    );
  const { submit, busy, error } = useFormSubmit(form, (body) =>
    "code" in body ? reset(body) : sendCode(),
  );

  return (
    <StepFrame
      step={delivery.sent ? 2 : 1}
      total={2}
      title={t(`${words}.title`)}
      subtitle={t(`${words}.subtitle`)}
      onBack={delivery.sent ? delivery.reset : undefined}
      action={{
        label: t(`joining.reset.${stage}.action`),
        onPress: submit,
        busy,
      }}
      banner={<RetryBanner error={error} onRetry={submit} />}
    >
      {delivery.sent ? (
        <>
          <CodeField
            control={control}
            name="code"
            delivery={delivery}
            onSend={sendCode}
          />
          <PasswordField
            isNew
            control={control}
            name="password"
            label={t("account.field.newPassword")}
            onSubmitEditing={submit}
          />
          {needsBirthDate && (
            <FormDateField
              control={control}
              name="birthDate"
              label={t("account.field.birthDate")}
              hint={t("account.verify.birthDateWhy")}
              min="1900-01-01"
              max={today}
              startAt="1995-01-01"
            />
          )}
        </>
      ) : (
        <ContactField
          control={control}
          name="email"
          channel="email"
          onSubmitEditing={submit}
        />
      )}
    </StepFrame>
  );
}

export const ResetPasswordScreen = ({ route }: Props) => (
  <PasswordByCode email={route.params?.email} />
);

/** Where the invitation leads someone whom staff have added or brought over. */
export const SetUpSignInScreen = ({ route }: Props) => (
  <PasswordByCode isFirst email={route.params?.email} />
);
