const ADULT_AGE = 18;

/** Comparing as text makes someone born on 29 February come of age on 1 March. */
export function isAdultOn(birthDate: string, today: string): boolean {
  const comingOfAge = `${Number(birthDate.slice(0, 4)) + ADULT_AGE}${birthDate.slice(4)}`;
  return today >= comingOfAge;
}
