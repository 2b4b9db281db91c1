import { readFile } from "node:fs/promises";
import { membershipOf } from "../../backend/test/membership";
import {
  desktop,
  expect,
  expectAccessible,
  signIn,
  snap,
  test,
} from "../support";
import { button, heading, press } from "../support/controls";
import { fillIn, openOffice, panel } from "../support/office";

test.use({ ownServer: {} });

test("a member pauses from the cancel flow, undoes it, pauses again, and prints a receipt", async ({
  page,
  api,
}) => {
  const member = await api.makeMember((await api.makeGym()).id);
  const payer = membershipOf(api, member);
  await signIn(page, member);
  await press(page, "Account", "Cancel membership", "Continue");
  await expect(button(page, "Pause instead")).toBeVisible();
  await snap(page, "pause-mention");
  await press(page, "Pause instead");
  await page.getByRole("radio", { name: /^2 months/ }).click();
  await expectAccessible(page);
  await snap(page, "pause-choose");
  await press(page, "Pause for 2 months");
  await expect(button(page, "Undo pause")).toBeVisible();
  await snap(page, "pause-booked");
  await press(page, "Undo pause", "Pause membership", "Pause for 1 month");
  await expect(button(page, "Undo pause")).toBeVisible();

  await press(page, "Payments and receipts");
  await page.getByRole("button", { name: /First month/ }).click();
  await expect(page.getByText("Tax included, at 10%")).toBeVisible();
  await snap(page, "receipt-tax");
  await press(page, "Print or save");
  await expect(page.frameLocator("iframe").locator("table")).toContainText(
    "¥298",
  );

  await payer.passPeriodEnd();
  await page.goto("/app/membership");
  await expect(button(page, "Come back now")).toBeVisible();
  await snap(page, "paused");
  await press(page, "Come back now");
  await expect(page.getByRole("button", { name: /^Pay ¥3,278/ })).toBeVisible();

  await payer.cancel();
  await page.goto("/app/membership/cancel");
  await expect(page.getByText("There is nothing to cancel")).toBeVisible();
  await expect(heading(page, "Your membership is cancelled")).toBeHidden();
});

test("an admin gives a credit, bars a member, changes the fee and exports the books", async ({
  newDevice,
  api,
}) => {
  const [member] = await api.makeMembers(3);
  const page = await newDevice(desktop);
  const dialog = page.getByRole("dialog");
  await openOffice(page, `/members/${member!.id}/show`);
  await press(page, "Give a credit");
  await fillIn(dialog, { Amount: "500" });
  await dialog.locator("[type=submit]").click();
  await expect(panel(page, "Membership")).toContainText("¥2,778");
  await snap(page, "office-member");
  await press(page, "Bar");
  await fillIn(dialog, { Reason: "Lent their code" });
  await press(page, "Bar this person");
  await expect(button(page, "Lift the bar")).toBeVisible();
  await expect(panel(page, "History")).toContainText("Lent their code");

  await page.goto("/staff/#/payments");
  await expect(panel(page, "Totals")).toContainText("¥9,834 (3)");
  await press(page, "Change the fee");
  await fillIn(dialog, { "New monthly fee": "3500" });
  await press(page, "Tell every member");
  await expect(panel(page, "Monthly fee: ¥3,278")).toContainText("¥3,500");
  await expect(dialog).toBeHidden();
  await expectAccessible(page);
  await snap(page, "office-payments");
  const download = page.waitForEvent("download");
  await press(page, "Export");
  const file = await readFile(await (await download).path(), "utf8");
  expect(file.match(/,payment,3278,298,/g)).toHaveLength(3);
});
