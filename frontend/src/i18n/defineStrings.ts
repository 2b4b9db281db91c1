/** Chosen by `count`. Japanese needs only `other`. */
interface Plural {
  zero?: string;
  one?: string;
  other: string;
}

type Translated<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string
    ? string
    : keyof Strings[Key] extends keyof Plural
      ? Plural
      : Translated<Strings[Key]>;
};

export type StringKey<Strings> = {
  [Key in keyof Strings & string]: Strings[Key] extends string
    ? Key
    : keyof Strings[Key] extends keyof Plural
      ? Strings[Key] extends Plural
        ? Key
        : never
      : `${Key}.${StringKey<Strings[Key]>}`;
}[keyof Strings & string];

/** A feature's strings. `%{name}` marks a value; `ja` must have exactly the keys of `en`. */
export const defineStrings = <Strings extends object>(strings: {
  en: Strings;
  ja: NoInfer<Translated<Strings>>;
}) => strings;
