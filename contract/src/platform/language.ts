export const LANGUAGES = ["en", "ja"] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in every language. `{name}` marks a value to fill in. */
export type Wording = Record<Language, string>;
export type WordingValues = Record<string, string | number>;

export function phrase(
  wording: Wording,
  language: Language,
  values: WordingValues = {},
): string {
  return wording[language].replace(/\{(\w+)\}/g, (mark, name: string) =>
    String(values[name] ?? mark),
  );
}
