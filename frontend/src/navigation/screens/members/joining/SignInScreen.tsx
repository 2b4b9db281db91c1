import {
  passwordLoginSchema,
  phoneLoginSchema,
} from "@gym/contract/members/accounts/auth";
import type { Channel } from "@gym/contract/members/accounts/contact";
import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useState } from "react";
import { useSendPhoneCodeMutation, useSignInMutation } from "@/api/authService";
import {
  BrandMark,
  Button,
  RetryBanner,
  Screen,
  Stack,
  Text,
} from "@/components";
import { useCodeDelivery } from "@/hooks/useCodeDelivery";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useStagedForm } from "@/hooks/useStagedForm";
import { useI18n } from "@/i18n";
import { size } from "@/theme";
import { detailsDraft } from "@/navigation/onboarding/draft";
import {
  ChannelSwitch,
  CodeField,
  ContactField,
  PasswordField,
} from "@/navigation/onboarding/fields";

const SCHEMAS = {
  email: passwordLoginSchema,
  phone: phoneLoginSchema.omit({ code: true }),
  code: phoneLoginSchema,
};

export function SignInScreen({
  route,
}: StaticScreenProps<{ by?: string } | undefined>) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const draft = detailsDraft.useValue();
  const [channel, setChannel] = useState(
    route.params?.by === "phone" ? "phone" : draft.channel,
  );
  const delivery = useCodeDelivery();
  const [signIn] = useSignInMutation();
  const [sendPhoneCode] = useSendPhoneCodeMutation();

  const stage = channel === "phone" && delivery.sent ? "code" : channel;
  const typed = {
    email: draft.email,
    phone: draft.phone,
    password: "",
    code: "",
  };
  const form = useStagedForm(SCHEMAS, stage, typed);
  const { control } = form;

  const sendCode = () =>
    delivery.follow(
      sendPhoneCode({ body: { phone: form.getValues("phone") } }),
    );
  const { submit, busy, error, clearError } = useFormSubmit(
    form,
    async (body) => {
      if (!("email" in body || "code" in body)) return sendCode();
      await signIn({ body }).unwrap();
      return detailsDraft.clear();
    },
  );

  function chooseChannel(next: Channel) {
    clearError();
    setChannel(next);
  }

  return (
    <Screen
      footer={
        <>
          <RetryBanner error={error} onRetry={submit} />
          <Button
            label={t(
              stage === "phone" ? "account.code.send" : "joining.signIn.title",
            )}
            onPress={submit}
            busy={busy}
          />
        </>
      }
    >
      <Stack align="center">
        <BrandMark size={size.ring} />
        <Text variant="title" align="center" heading={1}>
          {t("joining.signIn.heading")}
        </Text>
      </Stack>
      <ChannelSwitch value={channel} onChange={chooseChannel} />
      <ContactField
        control={control}
        name={channel}
        channel={channel}
        onChange={delivery.reset}
        onSubmitEditing={
          channel === "phone" ? submit : () => form.setFocus("password")
        }
      />
      {stage === "email" && (
        <>
          <PasswordField
            control={control}
            name="password"
            onSubmitEditing={submit}
          />
          <Button
            variant="text"
            label={t("joining.signIn.forgot")}
            onPress={() =>
              navigation.navigate("ResetPassword", {
                email: form.getValues("email") || undefined,
              })
            }
          />
        </>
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
        label={t("joining.signIn.join")}
        onPress={() =>
          navigation.navigate("SignUp", undefined, { pop: true, merge: true })
        }
      />
    </Screen>
  );
}
