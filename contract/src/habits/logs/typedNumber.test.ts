import { expect, test } from "vitest";
import { z } from "zod";
import { fieldMessages } from "../../platform/fieldMessages";
import {
  optionalTypedNumber,
  parseTypedNumber,
  typedNumber,
  wholeNumber,
} from "./typedNumber";

test.each([
  ["68,4", 68.4],
  ["68.4", 68.4],
  ["６８．４", 68.4],
  ["６８。４", 68.4],
  ["　68 ", 68],
  [",5", 0.5],
  ["0,125", 0.125],
  ["8,000", 8000],
  ["１２，３４５", 12345],
  ["6,8,4", null],
  ["", null],
  [".", null],
  ["1e2", null],
  ["0x10", null],
  ["68 4", null],
  ["68kg", null],
])("%j reads as %s", (typed, value) => {
  expect(parseTypedNumber(typed)).toBe(value);
});

test("each wrong field gets a message of its own", () => {
  const reps = typedNumber(wholeNumber(1, 200));
  const form = z.object({
    a: reps,
    b: reps,
    c: reps,
    d: reps,
    e: optionalTypedNumber(z.number()),
  });
  const { error } = form.safeParse({
    a: "",
    b: "6,8,4",
    c: "1.5",
    d: "201",
    e: " ",
  });
  expect(fieldMessages(error!.issues, "en")).toEqual({
    a: "Enter a number.",
    b: "Enter a number.",
    c: "Enter a whole number.",
    d: "Enter 200 or less.",
  });
});
