const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const HIRAGANA = /[ぁ-ゖ]/g;
const HIRAGANA_TO_KATAKANA = 0x60;

/** What Unicode does not decompose, and the apostrophes that phone keyboards curl. */
const PLAIN_FORMS: Record<string, string> = {
  Æ: "AE",
  Đ: "D",
  Ł: "L",
  Ø: "O",
  Œ: "OE",
  "‘": "'",
  "’": "'",
};

/** One spelling for text that differs only in case, accents, width or kana script. */
export const searchText = (text: string): string =>
  text
    .normalize("NFKD")
    // Lower case first, so that ẞ becomes SS as ß does.
    .toLowerCase()
    .toUpperCase()
    .replace(LATIN_ACCENTS, "")
    .replace(HIRAGANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA),
    )
    .replace(/\P{ASCII}/gu, (letter) => PLAIN_FORMS[letter] ?? letter)
    .normalize("NFC");

export const searchWords = (query: string): string[] =>
  searchText(query).match(/\S+/g) ?? [];
