// The one folding that every search uses. The database's `name_key` does the same to members' names, and
// `office/lookup/nameKey.test.ts` holds the two together, so a change here needs a migration.

/** Latin accents, characters that cannot be seen, and the marks that people leave out of a word. */
const DROPPED =
  /[\u0300-\u036f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufe00-\ufe0f\ufeff\u{e0100}-\u{e01ef}.'‘’ʼ]/gu;
const BETWEEN_WORDS = /[\s,;:/()[\]"“”、。・·「」『』【】〒\u2010-\u2015−-]+/;

/** In each group, the last letter stands for the others. */
const SAME_LETTERS = `
  øo đðd łl ħh ıi ŧt ςσ ァア ィイ ゥウ ェエ ォオ ッツ ャヤ ュユ ョヨ ヮワ ヵヶケ ヰイ ヱエ 之ノ
  髙高 﨑嵜碕崎 邊邉辺 齋齊斎斉 澤沢 濱濵浜 嶋嶌島 廣広 國国 櫻桜 𠮷吉 德徳 惠恵 瀨瀬 龍竜 瀧滝 眞真 榮栄
  條条 藏蔵 澁渋 黑黒 橫横 關関 會会 學学 實実 壽寿 圓円 萬万 與与 豐豊 禮礼 冨富 峯峰 栁柳 桒桑 舘館 淺浅
  鹽塩 曾曽 增増 彌弥 來来 樂楽 縣県 區区 驛駅 鐵鉄 檜桧 籠篭 槇槙 淵渕 薗園 將将 莊荘 亞亜 遙遥 凜凛 醬醤 麵麺`;

const PLAIN_FORMS = new Map([
  ...Object.entries({ ß: "ss", æ: "ae", œ: "oe", þ: "th" }),
  ...SAME_LETTERS.trim()
    .split(/\s+/)
    .flatMap((group) => {
      const letters = [...group];
      return letters.map((letter) => [letter, letters.at(-1)!] as const);
    }),
]);

const HIRAGANA = /[ぁ-ゖ]/g;
const HIRAGANA_TO_KATAKANA = 0x60;
/** As in 自由が丘, which is also written 自由ヶ丘. */
const JOINING_GA = /(?<=[一-鿿])ガ(?=[一-鿿]|$)/g;

/** A text's words, in one spelling whatever their case, accents, width, kana or form of kanji. */
export const searchWords = (text: string): string[] =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(DROPPED, "")
    .replace(HIRAGANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA),
    )
    .replace(/[^ -~]/gu, (letter) => PLAIN_FORMS.get(letter) ?? letter)
    .normalize("NFC")
    .replace(JOINING_GA, "ケ")
    .split(BETWEEN_WORDS)
    .filter(Boolean);

/** Japanese has no spaces, so any part of it may be a word. */
const isUnspaced = (word: string) => word >= "\u3040";

function sharedLength(word: string, typed: string, from: number): number {
  let length = 0;
  while (length < word.length && word[length] === typed[from + length])
    length++;
  return length;
}

/** Whether `typed` is several of these words run together, in any order. The last may be unfinished. */
function isRunTogether(words: string[], typed: string): boolean {
  const starts = new Set([0]);
  for (const from of starts)
    for (const word of words) {
      const length = sharedLength(word, typed, from);
      if (from + length === typed.length) return true;
      if (length === word.length || (length > 1 && isUnspaced(word)))
        starts.add(from + length);
    }
  return false;
}

/** Whether a text holds a typed word. Both come from `searchWords`. */
export const holdsWord = (words: string[], typed: string): boolean =>
  words.some((word) => word.includes(typed)) ||
  (isUnspaced(typed) && words.join("").includes(typed)) ||
  isRunTogether(words, typed);

export const holdsAll = (words: string[], typed: string[]): boolean =>
  typed.every((word) => holdsWord(words, word));
