import { bodyMetricRoutes } from "@gym/contract/habits/body/bodyMetric";
import { stepRoutes } from "@gym/contract/habits/body/steps";
import { DAY } from "@gym/contract/platform/durations";
import { randomUUID } from "node:crypto";
import { localDayAt } from "../../backend/src/platform/time/localDay";
import { expect, expectAccessible, signIn, snap, test } from "../support";
import { button } from "../support/controls";

test("acceptance check 7: without step access, Body shows the Enable card and manual entry works", async ({
  page,
  api,
}) => {
  const as = await api.makeMember();
  await signIn(page, as, "/app/log");
  await expect(page.getByText("Enable in Settings")).toBeVisible();
  await expect(
    page.getByText("Nothing recorded in this period."),
  ).toBeVisible();
  await snap(page, "body-empty");

  await button(page, "Enter steps").click();
  await page.getByRole("textbox", { name: "Steps" }).fill("8,000");
  await button(page, "Save").click();
  await expect(page.getByRole("img", { name: /^Steps chart/ })).toBeVisible();

  await button(page, "Add weight").click();
  const weight = page.getByRole("textbox", { name: "Weight" });
  await weight.fill("6,8,4");
  await button(page, "Save").click();
  await expect(page.getByText("Enter a number.")).toBeVisible();
  await snap(page, "body-reading");
  await weight.fill("68,4");
  await button(page, "Save").click();
  await expect(button(page, /^68\.4 kg/)).toBeVisible();

  await expect
    .poll(async () => (await api.call(bodyMetricRoutes.list, { as })).items)
    .toMatchObject([{ weightKg: 68.4, bodyFatPct: null, source: "manual" }]);
  expect((await api.call(stepRoutes.list, { as })).items).toMatchObject([
    { steps: 8000, source: "manual" },
  ]);
  await page.getByRole("tab", { name: "Home" }).click();
  await expect(button(page, /8,000 Steps today/i)).toBeVisible();
  await expect(button(page, /68\.4 kg Latest weight/i)).toBeVisible();
  await snap(page, "body-home");
});

test("history is charted by week, month and year, and a reading is corrected and deleted", async ({
  page,
  api,
}) => {
  const as = await api.makeMember();
  const now = Number(await api.now());
  for (const daysAgo of [0, 1, 3, 4, 6, 9, 14, 20, 28, 70, 130, 200]) {
    const at = new Date(now - daysAgo * DAY);
    await api.call(bodyMetricRoutes.create, {
      as,
      body: {
        id: randomUUID(),
        takenAt: at.toISOString(),
        weightKg: 68 + Math.sqrt(daysAgo) / 2,
        bodyFatPct: 22.3,
        source: "scale",
      },
    });
    const { date } = localDayAt("Asia/Tokyo", at);
    const steps = 4000 + ((daysAgo * 1700) % 7000);
    await api.call(stepRoutes.create, {
      as,
      body: { date, steps, source: "health_store" },
    });
  }
  await signIn(page, as, "/app/log");
  const chart = page.getByRole("img", { name: /chart/ });
  const topOfAxis = async () =>
    Math.max(
      ...(await chart.locator("text").allTextContents())
        .map(Number)
        .filter(Boolean),
    );
  for (const [span, first, top] of [
    ["Week", "69.2", 70],
    ["Month", "70.6", 72],
    ["Year", "75.1", 76],
    ["Week", "69.2", 70],
  ]) {
    await page.getByRole("radio", { name: span }).click();
    await expect(chart).toHaveAccessibleName(new RegExp(`from ${first} to`));
    await expect.poll(topOfAxis).toBe(top);
    await snap(page, `body-${span}`);
  }
  await expectAccessible(page);
  await button(page, "Steps").click();
  await page.getByRole("radio", { name: "Month" }).click();
  await expect(chart).toHaveAccessibleName(/to 4,000 steps/);
  await snap(page, "body-steps");

  await button(page, "Weight").click();
  await button(page, /^68 kg/).click();
  await page.getByRole("textbox", { name: "Weight" }).fill("67.5");
  await button(page, "Save").click();
  await button(page, /^67\.5 kg/).click();
  await button(page, "Delete reading").click();
  await button(page, "Delete").click();
  await expect(chart).toHaveAccessibleName(/to 68\.5 kg/);
  await expect
    .poll(async () => (await api.call(bodyMetricRoutes.list, { as })).items)
    .toHaveLength(11);

  await button(page, /Body composition scale/).click();
  await button(page, "Search for devices").click();
  await expect(page.getByRole("alert")).toContainText("needs the phone app");
  await snap(page, "body-scale");
});
