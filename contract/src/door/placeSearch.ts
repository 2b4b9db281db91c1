import { holdsAll, searchWords } from "../platform/searchText";

export interface Place {
  name: string;
  area: string;
  address: string;
}

/** Words for a kind of place, which people add to its name and a gym's record may lack. */
const KIND = /^(ku|shi|cho|eki|ward|city|station|sta|[区市町駅店])$/;
const JAPANESE_KIND = /(?<=..)(駅前|[都府県区市町駅店])$/;
const KIND_RUN_ON = /(?<=....)(ku|shi|eki|station)$/;
const PREFECTURE = /^(東京都?|北海道|京都府|大阪府|.{2,3}県)/;
const WIDER_PLACE = /^(tokyo|japan|日本)$/;

/** Japanese is romanised in several ways: Kōenji and Kouenji, Shimbashi and Shinbashi. */
const wordsOf = (text: string) =>
  searchWords(text).map((word) =>
    word
      .replace(/o[ou]|oh(?![aeiou])/g, "o")
      .replace(/uu/g, "u")
      .replace(/m(?=[bp])/g, "n"),
  );

export const placeWords = ({ name, area, address }: Place, more = "") =>
  wordsOf(`${name} ${area} ${address} ${more}`);

const unlessEmpty = (words: string[], otherwise: string[]) =>
  words.length > 0 ? words : otherwise;

const namesIn = (words: string[]) =>
  unlessEmpty(
    words.filter((word) => !KIND.test(word)),
    words,
  ).map((word) => word.replace(JAPANESE_KIND, ""));

/** The most local part alone: what comes before a comma, without its prefecture. */
function localPart(query: string): string[] {
  const words = wordsOf(query.split(/[,，、]/)[0]!);
  const local = words
    .map((word) => word.replace(PREFECTURE, "").replace(KIND_RUN_ON, ""))
    .filter((word) => word && !WIDER_PLACE.test(word));
  return namesIn(unlessEmpty(local, words));
}

/** Tells which of `gyms` a query means. If none has all of it, its most local part is enough. */
export function placeMatcher<Gym>(
  query: string,
  gyms: readonly Gym[],
  wordsOfGym: (gym: Gym) => string[],
): (gym: Gym) => boolean {
  const having = (typed: string[]) => (gym: Gym) =>
    holdsAll(wordsOfGym(gym), typed);
  const whole = namesIn(wordsOf(query));
  const local = unlessEmpty(localPart(query), whole);
  const isSame = whole.join() === local.join();
  return having(isSame || gyms.some(having(whole)) ? whole : local);
}
