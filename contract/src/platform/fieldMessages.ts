import type { z } from "zod";
import { phrase, type Language, type Wording } from "./language";

const wordings = new Map<string, Wording>();

/** Gives a schema rule its own message, for form and server alike: `.min(8, says({ en, ja }))`. */
export function says(wording: Wording): { error: string } {
  wordings.set(wording.en, wording);
  return { error: wording.en };
}

const REQUIRED = { en: "This is required.", ja: "入力してください。" };
const INVALID = { en: "This is not valid.", ja: "正しく入力してください。" };
const ONE_OF = {
  en: "Choose one of: {values}.",
  ja: "次のいずれかを指定してください: {values}",
};
const AT_LEAST = {
  string: {
    en: "Use at least {n} characters.",
    ja: "{n}文字以上で入力してください。",
  },
  array: { en: "Add at least {n}.", ja: "{n}件以上追加してください。" },
  number: { en: "Enter {n} or more.", ja: "{n}以上で入力してください。" },
};
const AT_MOST = {
  string: {
    en: "Use at most {n} characters.",
    ja: "{n}文字以内で入力してください。",
  },
  array: { en: "At most {n} are allowed.", ja: "{n}件までです。" },
  number: { en: "Enter {n} or less.", ja: "{n}以下で入力してください。" },
};

const measured = (origin: string) =>
  origin === "string" || origin === "array" ? origin : "number";

export function issueMessage(
  issue: z.core.$ZodIssue,
  language: Language,
): string {
  const own = wordings.get(issue.message);
  if (own) return own[language];
  switch (issue.code) {
    case "too_small":
      return issue.origin === "string" && issue.minimum === 1
        ? REQUIRED[language]
        : phrase(AT_LEAST[measured(issue.origin)], language, {
            n: Number(issue.minimum),
          });
    case "too_big":
      return phrase(AT_MOST[measured(issue.origin)], language, {
        n: Number(issue.maximum),
      });
    case "invalid_value":
      return phrase(ONE_OF, language, {
        values: issue.values.map(String).join(", "),
      });
    case "invalid_type":
      return (issue.message.endsWith("undefined") ? REQUIRED : INVALID)[
        language
      ];
    default:
      return INVALID[language];
  }
}

const missingFields = (issues: z.core.$ZodIssue[]) =>
  issues.filter((issue) => issue.code === "invalid_type").length;

/** A body that may take several shapes is judged as the one it comes closest to. */
function closestShape(issue: z.core.$ZodIssue): z.core.$ZodIssue[] {
  if (issue.code !== "invalid_union" || issue.path.length > 0) return [issue];
  return (
    [...issue.errors].sort(
      (a, b) => missingFields(a) - missingFields(b),
    )[0] ?? [issue]
  );
}

/** The first message for each field, keyed by its dotted path. */
export function fieldMessages(
  issues: readonly z.core.$ZodIssue[],
  language: Language,
): Record<string, string> {
  const messages = new Map<string, string>();
  for (const issue of issues.flatMap(closestShape)) {
    const path = issue.path.join(".");
    if (!messages.has(path)) messages.set(path, issueMessage(issue, language));
  }
  return Object.fromEntries(messages);
}
