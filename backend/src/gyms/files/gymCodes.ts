import type { GymLocation } from "@gym/contract/gyms/location";
import { plainCharacters } from "@gym/contract/platform/fields";
import { CellError } from "#platform/files/cellError";

const SEVERAL_FIT = {
  en: "“{code}” could be any of these gyms: {codes}. Write the code exactly as that gym has it.",
  ja: "「{code}」に該当する店舗が複数あります: {codes}。店舗コードを登録どおりに入力してください。",
};

/** Codes are compared without case or character width. */
export const foldCode = (code: string) => plainCharacters(code).toUpperCase();

const withoutZeros = (code: string) =>
  /^\d+$/.test(code) ? code.replace(/^0+(?=\d)/, "") : null;

function indexBy(
  gyms: readonly GymLocation[],
  keyOf: (folded: string) => string | null,
) {
  const index = new Map<string, GymLocation[]>();
  for (const gym of gyms) {
    const key = keyOf(foldCode(gym.code));
    if (key !== null) index.set(key, [...(index.get(key) ?? []), gym]);
  }
  return index;
}

/**
 * Finds the gym that a file's code means, even when a spreadsheet has dropped its leading zeros.
 * A gym that the file also lists under its own code, among `listed`, is not meant by a shorter one.
 */
export function gymFinder(gyms: readonly GymLocation[], listed: string[] = []) {
  const taken = new Set(listed.map(foldCode));
  const byCode = indexBy(gyms, (code) => code);
  const byNumber = indexBy(gyms, (code) =>
    taken.has(code) ? null : withoutZeros(code),
  );
  return (code: string): GymLocation | undefined => {
    const folded = foldCode(code);
    const fitting = byCode.get(folded) ?? byNumber.get(folded) ?? [];
    const exact = fitting.find((gym) => gym.code === code);
    if (exact || fitting.length < 2) return exact ?? fitting[0];
    const codes = fitting.map((gym) => gym.code).join(", ");
    throw new CellError(SEVERAL_FIT, { code, codes });
  };
}
