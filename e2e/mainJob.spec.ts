import { makeGymWithDoor } from "../backend/test/door";
import { desktop, expect, readQrCode, test } from "./support";
import { cancelMembership, payWithTestCard } from "./support/membership";
import { heading, press } from "./support/controls";
import { chooseGym, fillDetails } from "./support/joining";
import { kioskLink, typeAtKiosk, verdictOf } from "./support/kiosk";

test("the main job: join, enter, see the crowd, book, and cancel", async ({
  page,
  api,
  newDevice,
}) => {
  const door = await makeGymWithDoor(api, { name: "Main Street" });
  await api.makeBooth(door.locationId, "massage_chair");
  const [second, third, ...regulars] = await api.makeMembers(6);
  await door.enter(...regulars);
  const kiosk = await newDevice(desktop);
  await kiosk.goto(kioskLink(door));
  const gymCard = page.getByRole("button", { name: /Main Street.*people/ });

  async function expectVerdict(code: string, verdict: string) {
    await typeAtKiosk(kiosk, code);
    await expect(verdictOf(kiosk)).toContainText(verdict);
    await expect(verdictOf(kiosk)).toBeEmpty();
  }

  await test.step("join in three steps", async () => {
    await page.clock.install();
    await page.goto("/");
    await press(page, "Join");
    await fillDetails(page);
    await press(page, "Continue");
    await chooseGym(page, "Main Street");
    await press(page, "Continue");
    await payWithTestCard(page);
    await expect(gymCard).toContainText("4 people");
  });

  await test.step("enter with the code on the screen, once", async () => {
    await press(page, "Entry QR");
    const old = await readQrCode(page);
    await page.clock.fastForward(31_000);
    const code = await readQrCode(page, { otherThan: old });
    await expectVerdict(old, "Code expired, refresh");
    await expectVerdict(code, "Welcome");
    await expect(heading(page, "You're in")).toBeVisible();
    await expectVerdict(code, "Code expired, refresh");
    await press(page, "Close");
  });

  await test.step("see the crowd change, with no reload", async () => {
    await expect(gymCard).toContainText("5 people");
    await page.getByRole("tab", { name: "Gyms" }).click();
    await page.getByRole("searchbox").fill("Main Street");
    await door.enter(second);
    await expect(gymCard).toContainText("6 people");
    await gymCard.click();
    await door.enter(third);
    await expect(
      page.getByText("7 people").filter({ visible: true }),
    ).toBeVisible();
  });

  await test.step("book a slot and cancel it", async () => {
    await press(page, /^Book Massage chair/);
    await press(page, "Next day");
    await press(page, "10:00, Free");
    await press(page, "Book");
    await press(page, "Confirm booking");
    await expect(heading(page, "My bookings")).toBeVisible();
    await expect(
      page.getByRole("group", { name: /^Massage chair, .*10:00/ }),
    ).toBeVisible();
    await press(page, "Cancel");
    await press(page, "Cancel booking");
    await expect(page.getByText("Cancelled", { exact: true })).toBeVisible();
  });

  await test.step("cancel the membership, and still get in", async () => {
    await page.goto("/app/");
    await cancelMembership(page);
    await press(page, "Done");
    await press(page, "Back");
    await press(page, "Entry QR");
    await expectVerdict(await readQrCode(page), "Welcome");
  });
});
