import { gateAdminRoutes } from "@gym/contract/office/gates";
import { codeOf, makeGymWithDoor } from "../../backend/test/door";
import { desktop, expect, expectAccessible, snap, test } from "../support";
import { kioskLink, typeAtKiosk, verdictOf } from "../support/kiosk";

test.use(desktop);

test("a kiosk is set up with a key, reports for duty, and reads a scanner and a pasted code", async ({
  page,
  api,
  context,
}) => {
  const door = await makeGymWithDoor(api, { name: "Kiosk Gym" });
  const member = await api.makeMember();
  await page.goto("/gate/");
  await page.getByLabel("Gate key").fill("not the key");
  await page.getByRole("button", { name: "Start" }).click();
  await expect(page.getByRole("alert")).toContainText("isn't known");
  await expectAccessible(page);
  await snap(page, "kiosk-setup");

  await page.getByLabel("Gate key").fill(door.key);
  await page.getByRole("button", { name: "Start" }).click();
  await expect(page.getByText("Entry · Kiosk Gym · Front door")).toBeVisible();
  await expect.poll(async () => (await door.occupancy()).level).toBe("low");
  await expectAccessible(page);

  // The scanner's Enter must not press the button that was last touched.
  await page.getByRole("button", { name: "日本語" }).click();
  const code = await codeOf(api, member);
  await typeAtKiosk(page, code.toLowerCase());
  await expect(verdictOf(page)).toContainText("ようこそ");
  await page.getByRole("button", { name: "English" }).click();

  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.evaluate((text) => navigator.clipboard.writeText(text), code);
  await page.keyboard.press("ControlOrMeta+V");
  await expect(verdictOf(page)).toHaveText("Code expired, refresh");
  expect(await door.count()).toBe(1);
});

test("a scan whose answer is lost is sent again and still opens", async ({
  page,
  api,
}) => {
  const door = await makeGymWithDoor(api);
  await page.goto(kioskLink(door));
  await expect(page).toHaveURL(/\/gate\/$/);
  await page.route(
    "**/gates/scan",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const code = await codeOf(api, await api.makeMember());
  await page.getByLabel("Or paste a code").fill(code);
  await page.getByRole("button", { name: "Check" }).click();
  await expect(verdictOf(page)).toContainText("Welcome");
  expect(await door.count()).toBe(1);
});

test("an exit says that the door always opens, and when it is offline or revoked", async ({
  page,
  api,
  context,
}) => {
  const door = await makeGymWithDoor(api, { name: "Exit Gym" });
  const member = await api.makeMember();
  await door.enter(member);
  await page.goto(kioskLink(door, "out"));
  await expect(page.getByText("Exit · Exit Gym")).toBeVisible();
  await expect(page.getByText("always opens from inside")).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByRole("alert")).toContainText("This door is offline");
  await snap(page, "kiosk-exit-offline");
  const code = await codeOf(api, member);
  await typeAtKiosk(page, code);
  await expect(verdictOf(page)).toContainText("No connection");

  await context.setOffline(false);
  await expect(page.getByRole("alert")).toBeHidden();
  await typeAtKiosk(page, code);
  await expect(verdictOf(page)).toContainText("See you next time");
  expect(await door.count()).toBe(0);

  await api.call(gateAdminRoutes.revokeGate, { params: { id: door.id } });
  await page.reload();
  await expect(page.getByRole("alert")).toContainText("out of service");
});
