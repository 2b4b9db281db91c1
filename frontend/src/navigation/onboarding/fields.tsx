import type { Channel } from "@gym/contract/members/accounts/contact";
import { SECOND } from "@gym/contract/platform/durations";
import { useState, type ComponentProps } from "react";
import type { FieldValues } from "react-hook-form";
import { useConfigQuery } from "@/api/configService";
import { toFailure } from "@/api/failure";
import {
  Button,
  FormTextField,
  InlineError,
  Segmented,
  Stack,
  Text,
} from "@/components";
import type { CodeDelivery } from "@/hooks/useCodeDelivery";
import { useServerNow } from "@/hooks/useServerNow";
import { useI18n } from "@/i18n";

type FieldProps<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof FormTextField<Values, Output>>,
  "label"
> & { label?: string };

const KEYBOARDS = {
  email: { inputMode: "email", autoComplete: "email", maxLength: 254 },
  phone: { inputMode: "tel", autoComplete: "tel", maxLength: 40 },
} as const;

export function ContactField<Values extends FieldValues, Output>({
  channel,
  ...field
}: FieldProps<Values, Output> & { channel: Channel }) {
  const { t } = useI18n();
  return (
    <FormTextField
      key={channel}
      label={t(`account.field.${channel}`)}
      autoCapitalize="none"
      autoCorrect={false}
      {...KEYBOARDS[channel]}
      {...field}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...field
}: FieldProps<Values, Output> & { isNew?: boolean }) {
  const { t } = useI18n();
  return (
    <FormTextField
      label={t("account.field.password")}
      hint={isNew ? t("account.field.passwordHint") : undefined}
      secureTextEntry
      autoComplete={isNew ? "new-password" : "current-password"}
      {...field}
    />
  );
}

/** Offered only when the server can send texts. */
export function ChannelSwitch(props: {
  value: Channel;
  onChange: (channel: Channel) => void;
}) {
  const { t } = useI18n();
  const { data: config } = useConfigQuery();
  if (config?.sendsTexts === false && props.value === "email") return null;
  return (
    <Segmented
      label={t("joining.channel.label")}
      options={[
        { value: "email", label: t("joining.channel.email") },
        { value: "phone", label: t("joining.channel.phone") },
      ]}
      {...props}
    />
  );
}

interface Sending {
  delivery: CodeDelivery;
  onSend: () => Promise<unknown> | void;
}

function SendCodeButton({ delivery: { sent }, onSend }: Sending) {
  const { t } = useI18n();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const now = useServerNow(SECOND);
  const seconds = Math.floor(((sent?.resendAt ?? 0) - now) / SECOND);

  async function send() {
    setBusy(true);
    setProblem(undefined);
    try {
      await onSend();
    } catch (error) {
      setProblem(toFailure(error).message);
    }
    setBusy(false);
  }

  const label = !sent
    ? t("account.code.send")
    : seconds > 0
      ? t("account.code.resendIn", { seconds })
      : t("account.code.resend");
  return (
    <>
      <Button
        small
        variant={sent ? "text" : "outlined"}
        label={label}
        busy={busy}
        disabled={seconds > 0}
        onPress={() => void send()}
      />
      {problem ? <InlineError message={problem} /> : null}
    </>
  );
}

export function CodeField<Values extends FieldValues, Output>({
  delivery,
  onSend,
  ...field
}: FieldProps<Values, Output> & Sending) {
  const { t } = useI18n();
  const { data: config } = useConfigQuery();
  const { sent } = delivery;
  const hint = sent?.sentTo
    ? t("account.code.sentTo", { to: sent.sentTo })
    : t("account.code.sentEarlier");
  return (
    <Stack gap="xs">
      {sent && (
        <FormTextField
          label={t("account.field.code")}
          hint={hint}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          {...field}
        />
      )}
      {sent && config?.mode === "sandbox" && (
        <Text variant="caption">{t("account.code.sandbox")}</Text>
      )}
      <SendCodeButton delivery={delivery} onSend={onSend} />
    </Stack>
  );
}
