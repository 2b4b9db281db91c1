import { languageTools } from ".";
import { strings } from "./strings";

const { en, ja } = languageTools;

test("an instant is shown on the gym's clock, wherever the phone is", () => {
  expect(en.format.dateTime("2027-01-30T23:00:00Z", 540)).toBe(
    "Sun, Jan 31 08:00",
  );
  expect(ja.format.dateTime("2027-01-30T23:00:00Z", 540)).toBe(
    "1月31日(日) 08:00",
  );
  expect(en.format.time("2027-01-30T23:00:00Z", 0)).toBe("23:00");
});

test("money is given in minor units", () => {
  expect(en.format.money(3278, "JPY")).toBe("¥3,278");
  expect(en.format.money(3278, "USD")).toBe("$32.78");
});

test("a Japanese string asks for no value that its English twin lacks", () => {
  const marks = (text) => JSON.stringify(text ?? "").match(/%\{\w+\}/g) ?? [];
  const strays = (english, japanese, path) =>
    typeof japanese === "string"
      ? marks(japanese)
          .filter(
            (mark) => mark !== "%{count}" && !marks(english).includes(mark),
          )
          .map((mark) => `${path} ${mark}`)
      : Object.keys(japanese).flatMap((key) =>
          strays(english[key], japanese[key], `${path}.${key}`),
        );
  expect(
    Object.entries(strings).flatMap(([name, texts]) =>
      strays(texts.en, texts.ja, name),
    ),
  ).toEqual([]);
});
