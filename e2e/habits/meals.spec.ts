import { mealRoutes } from "@gym/contract/habits/meals/meal";
import type { Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import { needMealModel } from "../../backend/test/mealModel";
import { emptyTablePicture, orangesPicture } from "../../backend/test/photos";
import { expect, expectAccessible, signIn, snap, test } from "../support";
import { button } from "../support/controls";

const MEALS = "/app/log?panel=meals";
// The first photo waits for the model to load.
const READING = { timeout: 30_000 };

test.beforeAll(needMealModel);

const field = (page: Page, name: string) =>
  page.getByRole("textbox", { name, exact: true }).last();
const summary = (page: Page) => page.getByRole("group", { name: "Eaten" });

async function pick(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Pick a photo").click();
  await (
    await chooser
  ).setFiles({ name: "meal.png", mimeType: "image/png", buffer });
}

test("acceptance check 8: a photo that cannot be read opens an empty editor, and typed items reach the day's totals", async ({
  page,
  api,
}) => {
  const as = await api.makeMember();
  await signIn(page, as, MEALS);
  await expect(summary(page)).toContainText("0 of 2,000 kcal");
  await expect(summary(page)).not.toContainText("%");
  await snap(page, "meals-empty");

  await pick(page, await emptyTablePicture());
  await expect(page.getByText("We couldn't read this photo")).toBeVisible(
    READING,
  );
  await expect(field(page, "Name")).toBeEmpty();
  await snap(page, "meals-unread");
  await button(page, "Save meal").click();
  await expect(page.getByText("Enter a number.")).toBeVisible();

  const typed = {
    Name: "Home lunch",
    Grams: "400",
    Calories: "900",
    Protein: "45",
    Fat: "20",
    Carbs: "135",
  };
  for (const [name, text] of Object.entries(typed))
    await field(page, name).fill(text);
  await expectAccessible(page);
  await button(page, "Save meal").click();

  await expect(summary(page)).toContainText("900 of 2,000 kcal");
  await expect(summary(page)).toContainText(/20%Protein20%Fat60%Carbs/);
  await expect
    .poll(async () => (await api.call(mealRoutes.list, { as })).items)
    .toMatchObject([{ totalKcal: 900, photoRef: expect.any(String) }]);

  await button(page, "Edit target").click();
  await field(page, "Calories a day").fill("800");
  await button(page, "Save").click();
  await expect(summary(page)).toContainText("100 kcal over");
  await page.reload();
  await expect(page.getByRole("img", { name: "Meal photo" })).toBeVisible();
  await snap(page, "meals-day");
  await expectAccessible(page);

  await page.goto("/app/account");
  const download = page.waitForEvent("download");
  await button(page, "Export my meal photos").click();
  const [{ photoRef }] = (await api.call(mealRoutes.list, { as })).items;
  expect(readFileSync(await (await download).path(), "latin1")).toContain(
    `${photoRef}.jpg`,
  );
});

test("recognised items are reviewed and added to from the food table, and the meal is deleted", async ({
  page,
  api,
}) => {
  const as = await api.makeMember();
  await signIn(page, as, MEALS);
  await pick(page, await orangesPicture());
  await expect(field(page, "Name")).toHaveValue("Orange", READING);
  await snap(page, "meals-read");
  await field(page, "Grams").press("End");
  for (const key of ["Backspace", "Backspace", "Backspace", "2", "6", "0"])
    await page.keyboard.press(key);
  await expect(field(page, "Calories")).toHaveValue("120");
  await button(page, "Add an item").click();
  await field(page, "Name").fill("beef");
  await expect(button(page, /^Beef bowl .*Estimate/)).toBeVisible(READING);
  await snap(page, "meals-search");
  await button(page, /^Beef bowl/).click();
  await button(page, "Close").click();
  await button(page, "Keep editing").click();
  await button(page, "Save meal").click();
  await expect(summary(page)).toContainText("785 of");

  await button(page, /Orange · Beef bowl/).click();
  await field(page, "Grams").press("End");
  for (const key of ["Backspace", "Backspace", "Backspace", "3", "8", "0"])
    await page.keyboard.press(key);
  await expect(field(page, "Calories")).toHaveValue("665");
  await button(page, "Remove item 1").click();
  await button(page, "Save meal").click();
  await expect(summary(page)).toContainText("665 of");
  await button(page, /Beef bowl/).click();
  await button(page, "Delete meal").click();
  await button(page, "Delete").click();
  await expect(page.getByText("No meals logged for this day.")).toBeVisible();
});

test("a meal photographed offline is sent with its photo on reconnecting", async ({
  page,
  api,
}) => {
  const as = await api.makeMember();
  await signIn(page, as, MEALS);
  await pick(page, Buffer.from("not a picture"));
  await expect(page.getByRole("alert")).toContainText("couldn't be opened");

  await page.context().setOffline(true);
  await pick(page, await emptyTablePicture());
  await expect(page.getByText("the photo is sent later")).toBeVisible();
  await field(page, "Name").fill("Toast");
  await field(page, "Calories").fill("155");
  await button(page, "Save meal").click();
  await expect(summary(page)).toContainText("155 of");
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await api.call(mealRoutes.list, { as })).items)
    .toMatchObject([{ totalKcal: 155, photoRef: expect.any(String) }]);
});

test("a reload asks before it drops a half-typed meal", async ({
  page,
  api,
}) => {
  await signIn(page, await api.makeMember(), MEALS);
  await button(page, "Enter by hand").click();
  await field(page, "Name").fill("Toast");
  await expect(button(page, /^Toast .*Estimate/)).toBeVisible(READING);
  const question = page.waitForEvent("dialog");
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await question).dismiss();
  await expect(field(page, "Name")).toHaveValue("Toast");
});

test.describe("in Japanese on a small phone", () => {
  test.use({ locale: "ja-JP", viewport: { width: 320, height: 640 } });

  test("a dish is found by its reading", async ({ page, api }) => {
    await signIn(page, await api.makeMember(), "/app/log");
    await expect(button(page, "体重を記録")).toBeVisible();
    await snap(page, "body-small");
    await page.getByRole("radio", { name: "食事" }).click();
    await button(page, "手入力する").click();
    await field(page, "料理・食品名").fill("ぎゅうどん");
    await button(page, /^牛丼/).click();
    await field(page, "量").fill("１９０");
    await snap(page, "meals-small-editor");
    await button(page, "食事を保存").click();
    await expect(
      page.getByRole("group", { name: "摂取カロリー" }),
    ).toContainText("333");
    await snap(page, "meals-small");
  });
});
