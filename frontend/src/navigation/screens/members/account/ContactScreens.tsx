import {
  oneTimeCode,
  phoneNumber,
  type Channel,
} from "@gym/contract/members/accounts/contact";
import type { Member } from "@gym/contract/members/accounts/member";
import { email } from "@gym/contract/platform/fields";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { z } from "zod";
import {
  useConfirmContactMutation,
  useSendContactCodeMutation,
} from "@/api/accountService";
import { Button, showToast } from "@/components";
import { useCodeDelivery, type CodeDelivery } from "@/hooks/useCodeDelivery";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useGoBack } from "@/hooks/useGoBack";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useI18n } from "@/i18n";
import { CodeField, ContactField } from "@/navigation/onboarding/fields";
import { EditPage, WithMember } from "./components/EditPage";
import { BLANK_PROOF, ProofFields, useProof } from "./components/proof";

type Contact = { email: string } | { phone: string };
type CodeRequest = Contact & { password?: string; code?: string };

const CONTACT_SCHEMAS: Record<Channel, z.ZodType<Contact, Contact>> = {
  email: z.object({ email }),
  phone: z.object({ phone: phoneNumber }),
};
const codeSchema = z.object({ code: oneTimeCode });

interface ConfirmFormProps {
  contact: Contact;
  delivery: CodeDelivery;
  onSend: () => Promise<void> | void;
  onEdit?: () => void;
}

function ConfirmForm({ contact, delivery, onSend, onEdit }: ConfirmFormProps) {
  const { t } = useI18n();
  const goBack = useGoBack();
  const [confirmContact] = useConfirmContactMutation();
  const form = useSchemaForm(codeSchema, { code: "" });
  const channel = "email" in contact ? "email" : "phone";
  const submission = useFormSubmit(form, async ({ code }) => {
    await confirmContact({ body: { ...contact, code } }).unwrap();
    showToast(t(`account.contact.${channel}.done`));
    goBack();
  });

  return (
    <EditPage
      title={t(`account.contact.${channel}.confirm`)}
      subtitle={"email" in contact ? contact.email : contact.phone}
      action={{ label: t("account.contact.confirm"), disabled: !delivery.sent }}
      submission={submission}
    >
      <CodeField
        control={form.control}
        name="code"
        delivery={delivery}
        onSend={onSend}
        onSubmitEditing={submission.submit}
      />
      {onEdit && (
        <Button
          variant="text"
          label={t(`account.contact.${channel}.edit`)}
          onPress={onEdit}
        />
      )}
    </EditPage>
  );
}

function ChangeContact({ me, channel }: { me: Member; channel: Channel }) {
  const { t } = useI18n();
  const proof = useProof(me);
  const delivery = useCodeDelivery();
  const [request, setRequest] = useState<CodeRequest>();
  const [sendContactCode] = useSendContactCodeMutation();
  const form = useSchemaForm(proof.schema.and(CONTACT_SCHEMAS[channel]), {
    ...BLANK_PROOF,
    [channel]: "",
  });

  const send = (body: CodeRequest) =>
    delivery.follow(sendContactCode({ body }));
  const submission = useFormSubmit(form, async (body) => {
    await send(body);
    setRequest(body);
  });

  function startAgain() {
    setRequest(undefined);
    delivery.reset();
    proof.delivery.reset();
    form.setValue("code", "");
  }

  if (request) {
    const { password, code: _spent, ...contact } = request;
    // A code that served as proof is used up, so sending again needs a new one.
    return (
      <ConfirmForm
        contact={contact}
        delivery={delivery}
        onSend={password ? () => send(request) : startAgain}
        onEdit={startAgain}
      />
    );
  }
  return (
    <EditPage
      title={t(`account.contact.${channel}.title`)}
      subtitle={t(`account.contact.${channel}.subtitle`)}
      action={{ label: t("common.continue"), disabled: !proof.ready }}
      submission={submission}
    >
      <ContactField control={form.control} name={channel} channel={channel} />
      <ProofFields
        control={form.control}
        proof={proof}
        onSubmit={submission.submit}
      />
    </EditPage>
  );
}

function VerifyEmail({ contact }: { contact: Contact }) {
  const navigation = useNavigation();
  const delivery = useCodeDelivery();
  const [sendContactCode] = useSendContactCodeMutation();
  return (
    <ConfirmForm
      contact={contact}
      delivery={delivery}
      onSend={() => delivery.follow(sendContactCode({ body: contact }))}
      onEdit={() => navigation.dispatch(StackActions.replace("AccountEmail"))}
    />
  );
}

export const EmailScreen = () => (
  <WithMember>{(me) => <ChangeContact me={me} channel="email" />}</WithMember>
);

export const PhoneScreen = () => (
  <WithMember>{(me) => <ChangeContact me={me} channel="phone" />}</WithMember>
);

export const VerifyEmailScreen = () => (
  <WithMember>
    {(me) =>
      me.email ? (
        <VerifyEmail contact={{ email: me.email }} />
      ) : (
        <ChangeContact me={me} channel="email" />
      )
    }
  </WithMember>
);
