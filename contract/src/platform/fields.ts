import { z } from "zod";
import { says } from "./fieldMessages";

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });

const PLAUSIBLE_YEAR = /^(19|2\d)\d\d-/;
// No zone is further from UTC, and PostgreSQL refuses an offset past 15 hours.
const PLAUSIBLE_OFFSET = /(Z|[+-](0\d|1[0-4]):\d\d)$/;

/** A calendar day, `YYYY-MM-DD`. */
export const calendarDate = z.iso.date().regex(PLAUSIBLE_YEAR);

/** An ISO 8601 instant. The server always answers in UTC. */
export const instant = z.iso
  .datetime({ offset: true })
  .max(40)
  .regex(PLAUSIBLE_YEAR)
  .regex(PLAUSIBLE_OFFSET);

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const isStorable = (value: string) =>
  !value.includes("\0") && !/\p{Surrogate}/u.test(value);

const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cf}]/gu;
// The last is the blank of Braille, which is used to fake an empty name.
const BLANK = /^[\s\p{Cc}\u2800]*$/u;

/** Full-width letters and digits become plain ones, and the invisible marks that come with a paste go. */
export const plainCharacters = (typed: string) =>
  typed.normalize("NFKC").replace(INVISIBLE, "");

/** Free text from a user, trimmed; it may be empty, and is when nothing in it can be seen. */
export const optionalText = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .overwrite((value) =>
      isStorable(value) && BLANK.test(value.replace(INVISIBLE, ""))
        ? ""
        : value,
    )
    .refine(
      isStorable,
      says({
        en: "This contains a character that can't be saved.",
        ja: "保存できない文字が含まれています。",
      }),
    );

export const text = (maxLength: number) => optionalText(maxLength).min(1);

const EMAIL_MESSAGE = says({
  en: "Enter an e-mail address, like name@example.com.",
  ja: "メールアドレスを name@example.com の形式で入力してください。",
});

/** A Japanese keyboard types 。 for a dot and ー for a hyphen. */
export const email = z
  .string()
  .overwrite((typed) =>
    plainCharacters(typed)
      .replace(/。/g, ".")
      .replace(/[\p{Dash}ー]/gu, "-"),
  )
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, EMAIL_MESSAGE)
  .regex(/@.+\..+/, EMAIL_MESSAGE);

export const newPassword = z.string().min(8).max(200);
export const givenPassword = z.string().min(1).max(200);

/** A yes-or-no in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()]);
