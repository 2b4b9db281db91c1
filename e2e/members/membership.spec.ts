import { DAY } from "@gym/contract/platform/durations";
import type { Page } from "@playwright/test";
import { membershipOf } from "../../backend/test/membership";
import { bookingGym, bookingsOf } from "../../backend/test/booking";
import { makeGymWithDoor } from "../../backend/test/door";
import {
  expect,
  expectAccessible,
  readQrCode,
  signIn,
  snap,
  test,
  visibleQrCode,
} from "../support";
import { cancelMembership, payWithTestCard } from "../support/membership";
import { payButton } from "../support/cardPage";
import { button, press } from "../support/controls";

const field = (page: Page, name: string) => page.getByRole("textbox", { name });

test("acceptance check 10: four presses from Home cancel, entry still works, and it can be undone", async ({
  page,
  api,
}) => {
  const door = await makeGymWithDoor(api, { name: "Leaving Gym" });
  const member = await api.makeMember(door.locationId);
  const payer = membershipOf(api, member);
  await signIn(page, member);
  await expect(button(page, "Entry QR")).toBeVisible();
  let presses = 0;
  await page.exposeFunction("countPress", () => presses++);
  await page.evaluate(
    "addEventListener('pointerdown', () => countPress(), true)",
  );
  await cancelMembership(page);
  expect(presses).toBe(4);
  expect((await payer.membership()).state).toBe("cancel_scheduled");
  await expectAccessible(page);
  await snap(page, "cancel-done");

  await button(page, "Done").click();
  await expect(button(page, "Undo cancellation")).toBeVisible();
  await snap(page, "account-cancelled");
  await button(page, "Back").click();
  await button(page, "Entry QR").click();
  expect((await door.scan(await readQrCode(page))).open).toBe(true);

  await page.goto("/app/membership");
  await button(page, "Undo cancellation").click();
  await expect(page.getByText("Next charge")).toBeVisible();
  expect((await payer.membership()).state).toBe("active");
});

test("in Japanese, a pause speaks of pausing, and cancelling says that it drops the pause", async ({
  api,
  newDevice,
}) => {
  const page = await newDevice({ locale: "ja-JP" });
  await signIn(page, await api.makeMember(), "/app/membership");
  await press(page, "休会する");
  await expect(page.getByText("休会の取り消しもできます")).toBeVisible();
  await press(page, "1か月休会する", "退会する", "次へ");
  await expect(page.getByText("休会の予定は取り消されます")).toBeVisible();
  await snap(page, "cancel-drops-pause");
});

test("each payment has a receipt", async ({ page, api }) => {
  await signIn(page, await api.makeMember(), "/app/membership");
  await expect(button(page, /Visa •••• 4242/)).toBeVisible();
  await expectAccessible(page);
  await snap(page, "membership");

  await button(page, "Payments and receipts").click();
  await expect(button(page, /¥3,278.*Paid/)).toBeVisible();
  await snap(page, "payments");
  await button(page, /¥3,278.*Paid/).click();
  await expect(
    page.getByText("Visa •••• 4242").filter({ visible: true }),
  ).toBeVisible();
  await expectAccessible(page);
  await snap(page, "receipt");
});

test("a receipt's link cancels on the web, without the phone", async ({
  page,
  api,
}) => {
  const member = await api.makeMember();
  await page.goto("/app/membership/cancel");
  await button(page, "Sign in").click();
  await field(page, "E-mail").fill(member.email);
  await page.getByLabel("Password", { exact: true }).fill(member.password);
  await button(page, "Sign in").click();
  await button(page, "Continue").click();
  await button(page, "Confirm cancellation").click();
  await expect(button(page, "Undo cancellation")).toBeVisible();
});

test("the browser's Back button keeps the reason and note for cancelling, until they are sent", async ({
  page,
  api,
}) => {
  const reason = page.getByRole("radio", { name: "I'm moving away" });
  const note = page.getByRole("textbox");
  await signIn(page, await api.makeMember());
  await press(page, "Account", "Cancel membership");
  await reason.click();
  await note.pressSequentially("To Osaka");
  await press(page, "Continue");
  await page.goBack();
  await expect(reason).toBeChecked();
  await page.goBack();

  await press(page, "Cancel membership");
  await expect(reason).toBeChecked();
  await expect(note).toHaveValue("To Osaka");
  await snap(page, "cancel-kept");
  await press(page, "Continue", "Confirm cancellation", "Undo cancellation");

  await press(page, "Cancel membership");
  await expect(reason).not.toBeChecked();
  await expect(note).toHaveValue("");
});

test.describe("as time passes", () => {
  test.use({ ownServer: {} });

  test("acceptance check 3: a suspended member is asked to update payment, sees no code, and is back in at once", async ({
    page,
    api,
  }) => {
    const member = await api.makeMember();
    await membershipOf(api, member).suspend();
    await signIn(page, member);
    await expect(button(page, "Update card")).toBeVisible();
    await snap(page, "home-suspended");
    await button(page, "Entry QR").click();
    await expect(button(page, "Close")).toBeVisible();
    await expect(page.getByRole("main")).toContainText("Update your payment");
    expect(await visibleQrCode(page)).toBeUndefined();
    await snap(page, "entry-suspended");

    await button(page, "Update card").click();
    await expect(payButton(page)).toBeVisible();
    await expectAccessible(page);
    await snap(page, "recover");
    await payWithTestCard(page);
    await readQrCode(page);
  });

  test("cancelling names the bookings that it releases, and rejoining is one step", async ({
    page,
    api,
  }) => {
    const member = await api.makeMember();
    const payer = membershipOf(api, member);
    const end = Date.parse((await payer.membership()).currentPeriodEnd!);
    await api.moveClock(new Date(end - 4 * DAY), member);
    const gym = await bookingGym(api, ["golf", "nail"]);
    await gym.book(member, gym.at(1, "10:00"), "nail");
    await gym.book(member, gym.at(6, "10:00"), "golf");

    await signIn(page, member, "/app/membership/cancel");
    await page.getByRole("radio", { name: "I'm moving away" }).click();
    await expectAccessible(page);
    await snap(page, "cancel-reason");
    await button(page, "Continue").click();
    const confirmation = page.getByRole("main");
    await expect(confirmation).toContainText(
      /Nothing more will be charged.*Entry ends \w+, \w+ \d+ \d\d:\d\d.*will be released.*Golf/,
    );
    await expect(confirmation).not.toContainText(/nail/i);
    await snap(page, "cancel-confirm");
    await button(page, "Confirm cancellation").click();
    await button(page, "Done").click();
    expect(await bookingsOf(api, member, "upcoming")).toMatchObject([
      { type: "nail" },
    ]);

    await payer.passPeriodEnd();
    await page.reload();
    await button(page, "Rejoin").click();
    await expect(payButton(page)).toBeVisible();
    await snap(page, "rejoin");
    await payButton(page).click();
    await button(page, "Entry QR").click();
    await readQrCode(page);
    expect(await payer.charges()).toHaveLength(2);
  });
});
