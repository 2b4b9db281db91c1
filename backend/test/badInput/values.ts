/** Stands for nesting too deep for `JSON.stringify`; see `toJson`. */
const DEEP = "deeply nested";
const DEPTH = 20_000;

export const toJson = (value: unknown) =>
  JSON.stringify(value)?.replace(
    `"${DEEP}"`,
    "[".repeat(DEPTH) + "]".repeat(DEPTH),
  );

const WRONG_TYPES = [undefined, null, true, [], {}, [null], { a: [{}] }, DEEP];

const NUMBERS = [
  0,
  -1,
  0.5,
  1e-320,
  90,
  300,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
];

const TEXTS = [
  "",
  "a\0b",
  "\ud83d",
  "🏋️‍♀️ \u202eｶﾞé\ufdfa",
  "%_\\'\"; --{x}$&",
  "<b>a</b>\r\nBcc: a",
  "__proto__",
  "../..",
  "x".repeat(5000),
  "x".repeat(300_000),
];

const DATES = [
  "0000-01-01",
  "1900-01-01",
  "2031-02-30",
  "2999-12-31",
  "9999-12-31",
];

const INSTANTS = [
  "0000-01-01T00:00:00Z",
  "1900-01-01T00:00:00+23:59",
  "2999-12-31T23:59:59.999999999-23:59",
  `2031-01-01T00:00:00.${"1".repeat(200)}Z`,
  "+275760-09-13T00:00:00Z",
];

export const NOBODYS_ID = "00000000-0000-0000-0000-000000000000";

export const BAD_VALUES = [
  ...WRONG_TYPES,
  ...NUMBERS,
  ...TEXTS,
  ...DATES,
  ...INSTANTS,
  NOBODYS_ID,
];

/** Well-formed cursors that no page gave. */
export const FORGED_CURSORS = [
  ...NUMBERS,
  ...DATES,
  ...DATES.map((date) => [date, 2 ** 53 - 1]),
  ...INSTANTS.map((instant) => [instant, NOBODYS_ID]),
  "a\0b",
  null,
].map((key) => Buffer.from(JSON.stringify(key)).toString("base64url"));
