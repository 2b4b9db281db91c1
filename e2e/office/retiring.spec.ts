import { desktop, expect, signIn, snap, test } from "../support";
import { button, press } from "../support/controls";
import { fillIn, openOffice } from "../support/office";

test("a past closed date and overlapping hours are refused beside their inputs", async ({
  api,
  newDevice,
}) => {
  const office = await newDevice(desktop);
  await openOffice(office, `/gyms/${(await api.makeGym()).id}/show`);
  await press(office, "Add closed dates");
  await fillIn(office, { "First day": "2020-01-02" });
  await press(office, "Save");
  await expect(office.getByText("This day has passed.")).toBeVisible();
  await press(office, "Close", "Discard");

  await press(office, "Edit hours");
  await office.getByLabel("Monday", { exact: true }).selectOption("spans");
  await press(office, "Add a span on Monday");
  await fillIn(office, {
    "Monday, span 2, opens": "22:00",
    "Monday, span 2, closes": "23:30",
  });
  await press(office, "Save");
  await expect(office.getByText("These spans overlap.")).toBeVisible();
});

test("a member whose home gym is retired chooses another", async ({
  page,
  api,
  newDevice,
}) => {
  const gym = await api.makeGym({ name: "Harbour Old" });
  await api.makeGym({ name: "Harbour New" });
  const member = await api.makeMember(gym.id);
  const office = await newDevice(desktop);
  await openOffice(office, `/gyms/${gym.id}/show`);
  await press(office, "Retire the gym", "Retire it");
  await expect(button(office, "Bring the gym back")).toBeVisible();

  await signIn(page, member, `/app/gyms/${gym.id}`);
  await expect(page.getByText("This gym has closed for good")).toBeVisible();
  await press(page, "Back");
  const card = button(page, /^Harbour Old has closed/);
  await expect(card).toBeVisible();
  await snap(page, "home-gym-retired");
  await card.click();
  await page.getByRole("searchbox").fill("Harbour");
  await expect(page.getByRole("radio")).toHaveText([/Harbour New/]);
  await page.getByRole("radio").click();
  await press(page, "Save");
  await expect(button(page, /Harbour New/)).toBeVisible();
});
