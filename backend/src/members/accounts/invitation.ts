import { phrase, type Wording } from "@gym/contract/platform/language";
import { INVITATION } from "../inbox/deliveryService";
import type { NewNotice } from "../inbox/service";

const TITLE = {
  en: "Set up your {chain} sign-in",
  ja: "{chain}のサインインを設定してください",
};

// Nobody has confirmed the address or number yet, so these name no person, gym or date.
const BY_EMAIL = {
  en: "Your account is ready. Open the link, ask for a code and choose a password. You may be asked for your date of birth. If you are not a member, please ignore this.",
  ja: "アカウントの準備ができました。リンクを開いて確認コードを受け取り、パスワードを設定してください。生年月日をお尋ねすることがあります。お心当たりがない場合は破棄してください。",
};
const BY_PHONE = {
  en: "Your account is ready. Open the link and sign in with this phone number.",
  ja: "アカウントの準備ができました。リンクを開き、この電話番号でサインインしてください。",
};

/** It goes by e-mail, or by text to someone who has no address or when no mail can be sent. */
export function invitationTo(
  { id, email }: { id: string; email: string | null },
  { chain, sendsMail, at }: { chain: string; sendsMail: boolean; at: Date },
): NewNotice {
  const [body, link]: [Wording, string] =
    email && sendsMail
      ? [BY_EMAIL, `/set-up?email=${encodeURIComponent(email)}`]
      : [BY_PHONE, "/sign-in?by=phone"];
  return {
    memberId: id,
    kind: INVITATION,
    at,
    link,
    urgent: body === BY_PHONE,
    // Whoever can open the inbox has already done what it asks.
    isReceipt: true,
    text: (language) => ({
      title: phrase(TITLE, language, { chain }),
      body: body[language],
    }),
  };
}
