import { cardFormSchema, tidyExpiry, tidyNumber } from "./cardForm";

const VALID = { number: "4242 4242 4242 4242", expiry: "12/60", cvc: "123" };
const faultsIn = (changes) =>
  cardFormSchema
    .safeParse({ ...VALID, ...changes })
    .error?.issues.map(({ path }) => path[0]) ?? [];
const typed = (keys) =>
  [...keys].reduce((text, key) => tidyExpiry(text + key), "");

test.each([
  ["4242424242424242", "4242 4242 4242 4242"],
  ["４２４２-４２４２ ４", "4242 4242 4"],
  ["378282246310005", "3782 822463 10005"],
  ["4242 ", "4242"],
])("the number %s is shown as %s", (text, shown) => {
  expect(tidyNumber(text)).toBe(shown);
});

test.each([
  ["0360", "03/60"],
  ["360", "03/60"],
  ["1/60", "01/60"],
  ["12/2060", "12/60"],
  ["１２６０", "12/60"],
])("the expiry %s, typed or pasted, is shown as %s", (text, shown) => {
  expect([typed(text), tidyExpiry(text)]).toEqual([shown, shown]);
});

test("a valid card becomes what the gateway takes", () => {
  expect(cardFormSchema.parse(VALID)).toEqual({
    number: "4242424242424242",
    expMonth: 12,
    expYear: 2060,
    cvc: "123",
  });
});

test("each fault is put on its own field", () => {
  expect(faultsIn({ number: "4242 4242 4242 4241" })).toEqual(["number"]);
  expect(faultsIn({ expiry: "01/21" })).toEqual(["expiry"]);
  expect(faultsIn({ expiry: "13/60" })).toEqual(["expiry"]);
  expect(faultsIn({ number: "3782 822463 10005" })).toEqual(["cvc"]);
  expect(faultsIn({ number: "", expiry: "", cvc: "" })).toHaveLength(3);
});
