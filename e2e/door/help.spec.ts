import { makeDoor } from "../../backend/test/door";
import {
  desktop,
  expect,
  expectAccessible,
  signIn,
  snap,
  test,
} from "../support";
import { button, field, heading, press } from "../support/controls";
import { openOffice } from "../support/office";

test("a member inside finds the address offline, and their report reaches staff once", async ({
  page,
  api,
  newDevice,
  problems,
}) => {
  const address = "1-2-3 Jinnan, Shibuya-ku";
  const gym = await api.makeGym({ name: "Jinnan Night", address });
  await api.makeBooth(gym.id);
  const member = await api.makeMember((await api.makeGym()).id);
  await (await makeDoor(api, gym.id)).enter(member);
  const saved = page.waitForResponse(`**/locations/${gym.id}`);
  await signIn(page, member);
  await saved;

  problems.allow(/ERR_INTERNET_DISCONNECTED|ERR_FAILED/);
  await page.context().setOffline(true);
  await press(page, "Help and emergencies");
  await expect(page.getByText(address)).toBeVisible();
  await expect(button(page, "Call 119")).toBeVisible();
  await page.context().setOffline(false);
  await expectAccessible(page);
  await snap(page, "help");

  await press(page, "Report something else");
  await page.getByRole("radio", { name: "Something is broken" }).click();
  await press(page, "Golf · Booth A");
  await field(page, "Details (optional)").fill("The <b>screen</b> is dark");
  await snap(page, "report");
  await page.route(
    "**/reports",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await press(page, "Send to staff");
  await press(page, "Retry");
  await expect(heading(page, "Sent to staff")).toBeVisible();

  const office = await newDevice(desktop);
  await openOffice(office, "/alerts");
  const row = office.getByRole("row", { name: /Jinnan Night/ });
  await expect(row).toContainText("The <b>screen</b> is dark");
  await press(row, "Take");
  await expect(row).toContainText("Admin is on it");
  await snap(office, "alerts");
  await press(row, "Close");
  await expect(row).toBeHidden();
});
