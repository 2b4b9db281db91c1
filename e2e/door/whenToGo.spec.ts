import { locationRoutes } from "@gym/contract/door/search";
import { everyDay } from "@gym/contract/gyms/openHours";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import { expect, expectAccessible, signIn, snap, test } from "../support";

test.use({ ownServer: { DEMO_DATA: "on" } });

test("a demo gym is marked as simulated and shows when to go", async ({
  page,
  api,
}) => {
  const {
    items: [gym],
  } = await api.call(locationRoutes.search);
  await signIn(page, await api.makeMember(gym.id), "/app/gyms");
  const first = page.getByRole("button", { name: `Home gym ${gym.name}` });
  await expect(first).toContainText("Simulated");
  await snap(page, "gyms");
  await page.getByRole("radio", { name: "Map" }).click();
  await expect(
    page.getByRole("button", { name: /^\d+ gyms$/ }).first(),
  ).toBeVisible();
  await snap(page, "gyms-map");
  await page.getByRole("radio", { name: "List" }).click();

  await first.click();
  const chart = page.getByRole("img", { name: /^Crowding by hour: 0:00–/ });
  await expect(chart).toBeAttached();
  await snap(page, "gym");
  await chart.scrollIntoViewIfNeeded();
  await expect(page.getByText("The phone app can remind you.")).toBeVisible();
  await expect(page.getByText("Forecast", { exact: true })).toBeVisible();
  await snap(page, "gym-when-to-go");
  await expectAccessible(page);

  await page
    .getByRole("group", { name: "Day" })
    .getByRole("button")
    .nth(3)
    .click();
  await expect(page.getByText("Forecast", { exact: true })).toBeHidden();
  await expect(page.getByText("Usual", { exact: true })).toBeVisible();
  await page
    .getByRole("heading", { name: "Closed days" })
    .scrollIntoViewIfNeeded();
  await snap(page, "gym-hours");

  await api.call(locationAdminRoutes.changeLocation, {
    params: { id: gym.id },
    query: { confirm: true },
    body: { openHours: everyDay({ open: "02:00", close: "06:00" }) },
  });
  await page.goto("/app/");
  await expect(first).toContainText(/Closed.*A quieter time.*0[2-5]:00.*Low/);
  await first.scrollIntoViewIfNeeded();
  await snap(page, "home-quieter-time");
});
