import { useNavigation } from "@react-navigation/native";
import { useFormState } from "react-hook-form";
import {
  Button,
  FormDateField,
  FormTextField,
  InlineError,
  RetryBanner,
  StepFrame,
} from "@/components";
import { useI18n } from "@/i18n";
import { LegalLinks } from "../screens/members/legal/LegalLinks";
import {
  ChannelSwitch,
  CodeField,
  ContactField,
  PasswordField,
} from "./fields";
import type { SignUpStepProps } from "./steps";
import { useDetailsForm } from "./useDetailsForm";

const PICKER_START = "1995-01-01";

export function DetailsStep({ step, total }: SignUpStepProps) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const {
    control,
    channel,
    stage,
    today,
    delivery,
    sendCode,
    chooseChannel,
    submit,
    busy,
    error,
  } = useDetailsForm();
  // A date picker takes no focus, so its error may be scrolled out of sight.
  const { errors } = useFormState({ control, name: "birthDate" });

  return (
    <StepFrame
      {...{ step, total }}
      title={t("joining.details.title")}
      subtitle={t("joining.details.subtitle")}
      action={{
        label: stage === "phone" ? t("account.code.send") : undefined,
        onPress: submit,
        busy,
      }}
      banner={
        errors.birthDate && Object.keys(errors).length === 1 ? (
          <InlineError message={t("joining.details.checkBirthDate")} />
        ) : (
          <RetryBanner error={error} onRetry={submit} />
        )
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t("account.field.name")}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={80}
      />
      <FormDateField
        control={control}
        name="birthDate"
        label={t("account.field.birthDate")}
        hint={t("joining.details.adults")}
        min="1900-01-01"
        max={today}
        startAt={PICKER_START}
      />
      <ChannelSwitch value={channel} onChange={chooseChannel} />
      <ContactField
        control={control}
        name={channel}
        channel={channel}
        onSubmitEditing={channel === "phone" ? submit : undefined}
      />
      {stage === "email" && (
        <PasswordField
          isNew
          control={control}
          name="password"
          onSubmitEditing={submit}
        />
      )}
      {stage === "code" && (
        <CodeField
          control={control}
          name="code"
          delivery={delivery}
          onSend={sendCode}
          onSubmitEditing={submit}
        />
      )}
      <Button
        variant="text"
        label={t("joining.haveAccount")}
        onPress={() => navigation.navigate("SignIn", undefined, { pop: true })}
      />
      <LegalLinks kinds={["terms", "privacy"]} />
    </StepFrame>
  );
}
