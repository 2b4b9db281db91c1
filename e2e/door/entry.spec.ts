import { membershipAdminRoutes } from "@gym/contract/office/billing";
import { chromium, type Page } from "@playwright/test";
import type { TestClient } from "../../backend/test/client";
import { makeGymWithDoor } from "../../backend/test/door";
import { sameTimeScript } from "../../backend/test/testTime";
import { chromiumOptions } from "../../scripts/lib/chromium";
import {
  desktop,
  expect,
  expectAccessible,
  readQrCode,
  signIn,
  snap,
  test,
  visibleQrCode,
} from "../support";
import { button, heading } from "../support/controls";
import {
  fakeCameraFlags,
  filmScreen,
  kioskLink,
  verdictOf,
} from "../support/kiosk";

async function openEntryQr(page: Page, api: TestClient, gymName: string) {
  const door = await makeGymWithDoor(api, { name: gymName });
  await page.clock.install();
  const member = await api.makeMember(door.locationId);
  await signIn(page, member);
  await button(page, "Entry QR").click();
  return { door, member, code: await readQrCode(page) };
}

test("acceptance check 2: after 31 s there is a new code, and the kiosk's camera refuses the old one", async ({
  page,
  api,
  server,
  problems,
}, info) => {
  const { door, code } = await openEntryQr(page, api, "Camera Gym");
  const oldScreen = await page.screenshot();
  await expectAccessible(page);
  await snap(page, "entry-qr");
  await page.clock.fastForward(31_000);
  await readQrCode(page, { otherThan: code });

  const film = info.outputPath("camera.y4m");
  const browser = await chromium.launch(
    chromiumOptions(...fakeCameraFlags(film)),
  );
  try {
    const kiosk = await browser.newPage(desktop);
    problems.watch(kiosk.context());
    await kiosk.addInitScript(sameTimeScript());
    await filmScreen(film, oldScreen);
    await kiosk.goto(server.url + kioskLink(door));
    await expect(verdictOf(kiosk)).toHaveText("Code expired, refresh");
    await snap(kiosk, "kiosk-refused");
    expect(await door.count()).toBe(0);

    await kiosk.goto("about:blank");
    await filmScreen(film, await page.screenshot());
    await kiosk.goto(`${server.url}/gate/`);
    await expect(verdictOf(kiosk)).toContainText("Welcome");
    await snap(kiosk, "kiosk-open");
    // The code stays in view, and is not sent again.
    await expect(verdictOf(kiosk)).toBeEmpty();
    await snap(kiosk, "kiosk-camera");
  } finally {
    await browser.close();
  }
  await expect(heading(page, "You're in")).toBeVisible();
  expect(await door.count()).toBe(1);
});

test("a scan is confirmed with a new code, which lets the member out, and the visit is in their history", async ({
  page,
  api,
}) => {
  const { door, code } = await openEntryQr(page, api, "History Gym");
  await door.scan(code);
  await expect(heading(page, "You're in")).toBeVisible();
  const next = await readQrCode(page, { otherThan: code });
  await snap(page, "entry-in");

  expect(await door.scan(next, "out")).toMatchObject({ open: true });
  await expect(heading(page, "See you next time")).toBeVisible();
  await button(page, "Done").click();
  await expect(button(page, "Entry QR")).toBeVisible();
  await expect(button(page, "I've left")).toBeHidden();

  await page.goto("/app/visits");
  await expect(page.getByRole("main")).toContainText(
    /History Gym.*Under 1 min/,
  );
  await expectAccessible(page);
  await snap(page, "visits");
});

test("offline, the saved code shows until it expires, and a new one comes with the connection", async ({
  page,
  api,
  context,
}) => {
  const { door, code } = await openEntryQr(page, api, "Basement Gym");
  await button(page, "Close").click();
  await context.setOffline(true);
  await button(page, "Entry QR").click();
  expect(await readQrCode(page)).toBe(code);
  await expect(page.getByText("Offline · works for")).toBeVisible();

  await page.clock.fastForward(61_000);
  await expect(heading(page, "Connect to show your code")).toBeVisible();
  expect(await visibleQrCode(page)).toBeUndefined();
  await snap(page, "entry-offline");

  await context.setOffline(false);
  const next = await readQrCode(page, { otherThan: code });
  expect(await door.scan(next)).toMatchObject({ open: true });
});

test("the code on screen outlives a lost refresh, and gives way to another device's", async ({
  page,
  api,
  newDevice,
}) => {
  const { door, member, code } = await openEntryQr(page, api, "Lossy Gym");
  await page.route("**/entry-token", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await button(page, "Refresh the code").click();
  await expect(page.getByText("Offline · works for")).toBeVisible();
  expect(await readQrCode(page)).toBe(code);
  expect(await door.scan(code)).toMatchObject({ open: true });
  await page.unrouteAll({ behavior: "wait" });
  await readQrCode(page, { otherThan: code });

  const tablet = await newDevice();
  await signIn(tablet, member, "/app/entry");
  await expect(heading(page, "Your code is on another device")).toBeVisible();
  await expectAccessible(page);
  await snap(page, "entry-elsewhere");
  await button(page, "Show it here").click();
  await expect(heading(tablet, "Your code is on another device")).toBeVisible();
  expect(await door.scan(await readQrCode(page), "out")).toMatchObject({
    open: true,
  });
});

test("Home asks after 90 minutes inside, and “I've left” works offline too", async ({
  page,
  api,
  context,
}) => {
  const { door, code } = await openEntryQr(page, api, "Forgetful Gym");
  // The door opens just after the screen has been closed.
  await button(page, "Close").click();
  await expect(button(page, "Entry QR")).toBeVisible();
  await door.scan(code);
  const card = page.getByRole("group", { name: "Current visit" });
  await expect(card).toContainText("Forgetful Gym");
  await expectAccessible(page);
  await snap(page, "home-inside");

  await context.setOffline(true);
  await page.clock.fastForward("01:31:00");
  await expect(card).toContainText("Still at the gym?");
  await snap(page, "home-nudge");
  await button(page, "I've left").click();
  await expect(card).toBeHidden();
  expect(await door.count()).toBe(1);

  await context.setOffline(false);
  await expect.poll(door.count).toBe(0);
  await expect(card).toBeHidden();
});

test("a member whose membership ends while they are inside is shown the way out", async ({
  page,
  api,
}) => {
  const { door, member, code } = await openEntryQr(page, api, "Last Gym");
  await door.scan(code);
  await readQrCode(page, { otherThan: code });
  await api.call(membershipAdminRoutes.bar, {
    params: { id: member.id },
    body: { reason: "A test" },
  });
  await page.reload();
  await expect(heading(page, "The door opens from inside")).toBeVisible();
  await expectAccessible(page);
  await snap(page, "entry-way-out");
  await button(page, "I've left").click();
  await expect.poll(door.count).toBe(0);
});

test("on one laptop, the code can be copied to the kiosk; with no demo gym, the demo door says so", async ({
  page,
  api,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const { door } = await openEntryQr(page, api, "Laptop Gym");
  await button(page, "Try it at the demo door").click();
  await expect(page.getByRole("alert")).toContainText("no demo gym");
  await button(page, "Copy the code").click();
  await expect(page.getByRole("status")).toContainText("Copied");

  const kiosk = await context.newPage();
  await kiosk.goto(kioskLink(door));
  await expect(kiosk.getByText("Entry · Laptop Gym")).toBeVisible();
  await kiosk.keyboard.press("ControlOrMeta+V");
  await expect(verdictOf(kiosk)).toContainText("Welcome");
});
