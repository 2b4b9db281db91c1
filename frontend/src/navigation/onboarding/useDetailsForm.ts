import { isAdultOn } from "@gym/contract/members/accounts/age";
import {
  authErrors,
  emailSignUpSchema,
  phoneSignUpSchema,
} from "@gym/contract/members/accounts/auth";
import type { Channel } from "@gym/contract/members/accounts/contact";
import { useEffect } from "react";
import type { z } from "zod";
import {
  useSendPhoneCodeMutation,
  useSignInMutation,
  useSignUpMutation,
} from "@/api/authService";
import { useConfigQuery } from "@/api/configService";
import { isRetryable, toFailure } from "@/api/failure";
import { useCodeDelivery } from "@/hooks/useCodeDelivery";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useStagedForm } from "@/hooks/useStagedForm";
import { useToday } from "@/hooks/useToday";
import { useI18n } from "@/i18n";
import { detailsDraft } from "./draft";

const SCHEMAS = {
  email: emailSignUpSchema,
  phone: phoneSignUpSchema.omit({ code: true }),
  code: phoneSignUpSchema,
};
type Complete = z.output<typeof emailSignUpSchema | typeof phoneSignUpSchema>;

const saveDraft = (changes: Partial<ReturnType<typeof detailsDraft.get>>) =>
  detailsDraft.update((draft) => ({ ...draft, ...changes }));

/** Makes the account. If it is already there and is surely this person's, signs them in to it. */
function useRegister() {
  const [signUp] = useSignUpMutation();
  const [signIn] = useSignInMutation();

  return async (body: Complete) => {
    const { unanswered } = detailsDraft.get();
    await saveDraft({ unanswered: true });
    let { error } = await signUp({ body });
    const exists =
      error && toFailure(error).code === authErrors.account_exists.code;
    if (exists && (unanswered || "code" in body)) {
      const second = await signIn({ body });
      if (!second.error || isRetryable(second.error)) error = second.error;
    }
    if (!error) return detailsDraft.clear();
    if (!isRetryable(error)) await saveDraft({ unanswered });
    throw error;
  };
}

export function useDetailsForm() {
  const { language } = useI18n();
  const { channel, name, birthDate, email, phone } = detailsDraft.useValue();
  const today = useToday(useConfigQuery().data?.utcOffsetMinutes);
  const delivery = useCodeDelivery();
  const [sendPhoneCode] = useSendPhoneCodeMutation();
  const register = useRegister();

  const stage = channel === "phone" && delivery.sent ? "code" : channel;
  const typed = { name, birthDate, email, phone, password: "", code: "" };
  const form = useStagedForm(SCHEMAS, stage, typed);

  const { subscribe } = form;
  const { reset: forgetCode } = delivery;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values: { name, birthDate, email, phone } }) {
          if (phone !== detailsDraft.get().phone) forgetCode();
          void saveDraft({ name, birthDate, email, phone });
        },
      }),
    [subscribe, forgetCode],
  );

  const sendCode = () =>
    delivery.follow(
      sendPhoneCode({ body: { phone: form.getValues("phone") } }),
    );

  const submission = useFormSubmit(form, async (details) => {
    if ("email" in details || "code" in details) return register(details);
    // The server decides, but nobody should wait for a text only to be refused.
    if (!isAdultOn(details.birthDate, today))
      return form.setError("birthDate", {
        message: authErrors.under_age[language],
      });
    return sendCode();
  });

  function chooseChannel(next: Channel) {
    submission.clearError();
    void saveDraft({ channel: next });
  }

  return {
    ...submission,
    control: form.control,
    channel,
    stage,
    today,
    delivery,
    sendCode,
    chooseChannel,
  };
}
