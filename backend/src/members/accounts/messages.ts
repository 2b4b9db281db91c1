import type { Wording } from "@gym/contract/platform/language";

export interface AccountMessage {
  subject: Wording;
  text: Wording;
}

// Phones offer to fill in a code that comes first and is the only long number.
const codeMessage = (use: Wording): AccountMessage => ({
  subject: { en: `Your code to ${use.en}`, ja: `${use.ja}の確認コード` },
  text: {
    en: `{code} is your {chain} code to ${use.en}. It works for 10 minutes. Don't share it.`,
    ja: `確認コード: {code}\n{chain}の${use.ja}に使います。10分間有効です。他の人には教えないでください。`,
  },
});

export const CODE_MESSAGES = {
  signIn: codeMessage({ en: "sign in or join", ja: "サインイン・入会" }),
  reset: codeMessage({ en: "reset your password", ja: "パスワード再設定" }),
  contact: codeMessage({
    en: "confirm your contact details",
    ja: "連絡先登録",
  }),
  identity: codeMessage({
    en: "change or delete your account",
    ja: "アカウント変更・削除",
  }),
};

export const NOTHING_TO_RESET: AccountMessage = {
  subject: { en: "About your password reset", ja: "パスワード再設定について" },
  text: {
    en: "Someone asked to reset a password at {chain}, but no account uses this address. If it was you, you may have joined with another address or with your phone number.",
    ja: "{chain}のパスワード再設定が申請されましたが、このメールアドレスのアカウントはありません。お心当たりがある場合は、別のアドレスか電話番号で入会されていないかご確認ください。",
  },
};

const changeMessage = (what: Wording): AccountMessage => ({
  subject: {
    en: `Your ${what.en} was changed`,
    ja: `${what.ja}が変更されました`,
  },
  text: {
    en: `The ${what.en} of your {chain} account was changed. If this wasn't you, contact us straight away.`,
    ja: `{chain}のアカウントの${what.ja}が変更されました。お心当たりがない場合は、すぐにお問い合わせください。`,
  },
});

export const CHANGE_MESSAGES = {
  password: changeMessage({ en: "password", ja: "パスワード" }),
  email: changeMessage({ en: "e-mail address", ja: "メールアドレス" }),
  phone: changeMessage({ en: "phone number", ja: "電話番号" }),
};

export const RESET_MADE: AccountMessage = {
  subject: {
    en: "Your password was reset",
    ja: "パスワードが再設定されました",
  },
  text: {
    en: "The password of your {chain} account was reset through its e-mail address. If this wasn't you, contact us straight away.",
    ja: "{chain}のアカウントのパスワードが、ご登録のメールアドレスから再設定されました。お心当たりがない場合は、すぐにお問い合わせください。",
  },
};
