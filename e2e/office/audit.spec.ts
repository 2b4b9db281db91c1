import { locationAdminRoutes } from "@gym/contract/office/locations";
import { desktop, expect, expectAccessible, snap, test } from "../support";
import { press } from "../support/controls";
import { fillIn, openOffice } from "../support/office";

test.use(desktop);

test("a save whose reply is lost is done once, and the audit log says from what to what", async ({
  page,
  api,
  problems,
}) => {
  const gym = await api.makeGym({ name: "Logged", capacity: 40 });
  await api.call(locationAdminRoutes.changeLocation, {
    params: gym,
    body: { capacity: 25, openHours: { ...gym.openHours, sun: "closed" } },
  });
  await openOffice(page, `/gyms/${gym.id}/show`);
  problems.allow(/ERR_FAILED|409/);
  await page.route(
    "**/admin/gates",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await press(page, "Add a gate");
  await fillIn(page.getByRole("dialog"), { Name: "Side door" });
  await press(page, "Make its key");
  await expect(page.getByText(/didn't answer/)).toBeVisible();
  await press(page, "Make its key");
  await expect(page.getByText(/already saved/)).toBeVisible();
  await expect(page.getByRole("row", { name: /Side door/ })).toHaveCount(1);

  await page.getByRole("link", { name: "History" }).click();
  await expect(
    page.getByText("Gym · Logged · Capacity: 40 → 25"),
  ).toBeVisible();
  await expect(
    page.getByText(/Mon–Sun 24 hours → Mon–Sat 24 hours; Sun Closed/),
  ).toBeVisible();
  await expectAccessible(page);
  await snap(page, "office-audit-edits");
});
