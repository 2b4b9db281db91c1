import { z } from "zod";
import type { Wording } from "./language";

export interface ErrorKind<Code extends string = string> extends Wording {
  code: Code;
  status: number;
}

/** Declares a feature's refusals: each key becomes the `code` that callers see. */
export function defineErrors<Code extends string>(
  kinds: Record<Code, Omit<ErrorKind, "code">>,
): { [C in Code]: ErrorKind<C> } {
  const entries = Object.entries<Omit<ErrorKind, "code">>(kinds).map(
    ([code, kind]) => [code, { ...kind, code }],
  );
  return Object.fromEntries(entries) as { [C in Code]: ErrorKind<C> };
}

/** Some refusals add facts of their own, such as a `count`. */
export const errorBodySchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

export const commonErrors = defineErrors({
  invalid_input: {
    status: 422,
    en: "Please check what you entered.",
    ja: "入力内容をご確認ください。",
  },
  unreadable_request: {
    status: 422,
    en: "The request could not be read.",
    ja: "リクエストを読み取れませんでした。",
  },
  unauthenticated: {
    status: 401,
    en: "Please sign in again.",
    ja: "もう一度サインインしてください。",
  },
  forbidden: {
    status: 403,
    en: "Your account may not do this.",
    ja: "この操作を行う権限がありません。",
  },
  not_found: {
    status: 404,
    en: "We couldn't find that.",
    ja: "見つかりませんでした。",
  },
  edit_conflict: {
    status: 409,
    en: "Someone else has just changed this. Reload it and try again.",
    ja: "他の人が先に変更しました。読み込み直してからお試しください。",
  },
  too_large: {
    status: 413,
    en: "That is too large to send.",
    ja: "データが大きすぎます。",
  },
  unsupported_type: {
    status: 415,
    en: "This kind of content is not accepted here.",
    ja: "この形式のデータは受け付けられません。",
  },
  too_many_tries: {
    status: 429,
    en: "Too many tries. Please wait a little and try again.",
    ja: "試行回数が多すぎます。しばらくしてからお試しください。",
  },
  too_many_today: {
    status: 429,
    en: "That is the most for one day. Please try again tomorrow.",
    ja: "1日の上限に達しました。明日もう一度お試しください。",
  },
  server_fault: {
    status: 500,
    en: "Something went wrong on our side. Please try again.",
    ja: "サーバーでエラーが発生しました。もう一度お試しください。",
  },
  unavailable: {
    status: 503,
    en: "The service is busy. Please try again in a moment.",
    ja: "ただいま混み合っています。少し待ってからお試しください。",
  },
});
