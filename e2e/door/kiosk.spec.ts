import { entryRoutes } from "@gym/contract/door/entry/visit";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import { installDoorProgram } from "../../backend/test/doorProgram";
import { codeOf, makeGymWithDoor } from "../../backend/test/door";
import { desktop, expect, expectAccessible, snap, test } from "../support";
import { press } from "../support/controls";
import { fillIn, openOffice } from "../support/office";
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
  await typeAtKiosk(page, await codeOf(api, await api.makeMember()));
  await expect(verdictOf(page)).toHaveText("This door is out of service");
  await page.reload();
  await expect(page.getByRole("alert")).toContainText("out of service");
});

test("whatever a passer-by has touched, a scan gets in, and a phone that is held there is one visit", async ({
  page,
  api,
}) => {
  const door = await makeGymWithDoor(api);
  const [first, second, third] = await api.makeMembers(3);
  await page.goto(kioskLink(door));
  await expect(page).toHaveTitle("Door kiosk · Convenience Store Gym");

  await press(page, "Set up");
  await page.getByLabel("Gate key").pressSequentially("let me in");
  await snap(page, "kiosk-changing");
  await typeAtKiosk(page, await codeOf(api, first));
  await expect.poll(door.count).toBe(1);
  await expect(page.getByLabel("Gate key")).toBeHidden();

  const pasteField = page.getByLabel("Or paste a code");
  await pasteField.pressSequentially("hello");
  await typeAtKiosk(page, await codeOf(api, second), "Tab");
  await expect.poll(door.count).toBe(2);
  await expect(pasteField).toBeEmpty();

  // The page's time stands still, so the showing lasts no longer on a slow machine.
  await page.evaluate(() => {
    const stopped = performance.now();
    performance.now = () => stopped;
  });
  await typeAtKiosk(page, await codeOf(api, third));
  await expect.poll(door.count).toBe(3);
  const shownNext = await codeOf(api, third);
  await typeAtKiosk(page, shownNext);
  await typeAtKiosk(page, "not a code");
  await expect(verdictOf(page)).toHaveText("Code expired, refresh");
  expect(await door.scan(shownNext, "out")).toMatchObject({ open: true });
});

test("the door program serves the kiosk with no link, and staff unlock its door from the back office", async ({
  page,
  api,
  server,
}) => {
  const gate = await makeGymWithDoor(api, { name: "Offline Gym" });
  const door = await installDoorProgram(server.url, gate.key);
  try {
    const { url } = await door.start();
    await openOffice(page, `/gyms/${gate.locationId}/show`);
    await press(page, "Unlock Front door");
    await fillIn(page, { Reason: "Their phone is flat" });
    await snap(page, "office-unlock");
    await press(page, "Unlock now");
    await expect(page.getByText("The door was unlocked")).toBeVisible();
    await snap(page, "office-unlocked");

    door.link.cut();
    await page.goto(url + kioskLink(gate));
    await expect(page.getByText("Entry · Offline Gym")).toBeVisible();
    await typeAtKiosk(page, await codeOf(api, await api.makeMember()));
    await expect(verdictOf(page)).toContainText("Welcome");
    expect(door.relay.pulses).toHaveLength(2);
    await page.goto("about:blank");
  } finally {
    await door.remove();
  }
});

test.describe("with the demo chain", () => {
  test.use({ ownServer: { DEMO_DATA: "on" } });

  test("the sandbox's door opens with its link cut, and reports the visit once it is restored", async ({
    page,
    api,
    server,
  }) => {
    const as = await api.makeMember();
    const visit = async () =>
      (await api.call(entryRoutes.presence, { as })).visit;
    await expect.poll(server.output).toMatch(/#key=/);
    await page.goto(/\S+#key=\S+/.exec(server.output())![0]);
    const door = page.getByRole("complementary", { name: "Demo door" });
    await expect(door).toContainText("Locked");
    await expectAccessible(page);
    await snap(page, "kiosk-demo");
    await press(page, "Cut its link");
    await expect(door).toContainText("checks codes by itself");
    await typeAtKiosk(page, await codeOf(api, as));
    await expect(door).toContainText(/Unlocked.*waiting to be sent: 1/);
    await snap(page, "kiosk-demo-open");
    expect(await visit()).toBeNull();
    await press(page, "Restore its link");
    await expect.poll(visit).not.toBeNull();
  });
});
