import { passwordResetSchema } from "@gym/contract/members/accounts/auth";
import {
  useResetPasswordMutation,
  useSendResetCodeMutation,
} from "@/api/authService";
import { RetryBanner, showToast, StepFrame } from "@/components";
import { useCodeDelivery } from "@/hooks/useCodeDelivery";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useStagedForm } from "@/hooks/useStagedForm";
import { useI18n } from "@/i18n";
import {
  CodeField,
  ContactField,
  PasswordField,
} from "@/navigation/onboarding/fields";

const SCHEMAS = {
  ask: passwordResetSchema.pick({ email: true }),
  choose: passwordResetSchema,
};

export function ResetPasswordScreen() {
  const { t } = useI18n();
  const delivery = useCodeDelivery();
  const [sendResetCode] = useSendResetCodeMutation();
  const [resetPassword] = useResetPasswordMutation();
  const stage = delivery.sent ? "choose" : "ask";
  const form = useStagedForm(SCHEMAS, stage, {
    email: "",
    code: "",
    password: "",
  });
  const { control } = form;

  const sendCode = () =>
    delivery.follow(
      sendResetCode({ body: { email: form.getValues("email") } }),
    );
  const { submit, busy, error } = useFormSubmit(form, async (body) => {
    if (!("code" in body)) return sendCode();
    await resetPassword({ body }).unwrap();
    showToast(t("account.password.changed"));
  });

  return (
    <StepFrame
      step={delivery.sent ? 2 : 1}
      total={2}
      title={t(`joining.reset.${stage}.title`)}
      subtitle={t(`joining.reset.${stage}.subtitle`)}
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
