import { readFile } from "node:fs/promises";
import { bookingAdminRoutes } from "@gym/contract/office/bookings";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import { overviewRoutes } from "@gym/contract/office/overview";
import { addDays, localDayAt } from "../../backend/src/platform/time/localDay";
import { membershipOf } from "../../backend/test/membership";
import { bookingGym, bookingsOf } from "../../backend/test/booking";
import { makeDoor } from "../../backend/test/door";
import { makeStaff } from "../../backend/test/staff";
import {
  desktop,
  expect,
  expectAccessible,
  signIn,
  snap,
  test,
} from "../support";
import { press } from "../support/controls";
import { choose, fillIn, openOffice, panel } from "../support/office";

test.use(desktop);

const gymFile = (api, id) => api.call(overviewRoutes.gym, { params: { id } });
const upload = (page, name, buffer) =>
  page
    .locator("input[type=file]")
    .setInputFiles({ name, mimeType: "application/octet-stream", buffer });

test("staff open a gym with a booth and a gate, see it booked, close that day, and the member is told", async ({
  page,
  api,
  newDevice,
}) => {
  await openOffice(page, "/gyms");
  await press(page, "Open a gym");
  await press(page, "Open the gym");
  await expect(page.getByText("This is required.")).toHaveCount(5);
  await fillIn(page, {
    Name: "Office Koenji",
    Area: "Suginami",
    Latitude: "35.7053",
    Longitude: "139.6497",
    Capacity: "30",
  });
  await page.getByLabel("Monday", { exact: true }).selectOption("Set hours");
  await fillIn(page, { "Monday opens": "09:00", "Monday closes": "01:00" });
  await press(page, "Copy Monday to all");
  await snap(page, "office-new-gym");
  await expectAccessible(page);
  await press(page, "Open the gym");
  await expect(panel(page, "Hours").getByText("09:00–01:00")).toHaveCount(7);
  const gymId = /gyms\/([^/]+)/.exec(page.url())![1];

  await press(page, "Add a booth");
  await choose(page, "Kind", "Golf");
  await fillIn(page, { Name: "Booth A" });
  await press(page, "Save");
  await press(page, "Add a gate");
  await fillIn(page, { Name: "Front door" });
  await press(page, "Make its key");
  const key = await page.getByLabel("Key", { exact: true }).inputValue();
  await snap(page, "office-gate-key");
  await press(page, "I have the key");
  const heartbeat = await page.request.post("/gates/heartbeat", {
    headers: { authorization: `Bearer ${key}` },
  });
  expect(heartbeat.status()).toBe(204);

  const member = await api.makeMember(gymId);
  const date = addDays(localDayAt("Asia/Tokyo", await api.now()).date, 2);
  const phone = await newDevice({ viewport: { width: 390, height: 844 } });
  await signIn(
    phone,
    member,
    `/app/book?locationId=${gymId}&type=golf&date=${date}`,
  );
  for (const name of ["10:00, Free", "Book", "Confirm booking"])
    await press(phone, name);
  await phone.getByRole("group", { name: /^Golf, .*10:00/ }).waitFor();

  await fillIn(page, { Day: date });
  const line = panel(page, "Bookings").getByRole("row", {
    name: /10:00–10:30/,
  });
  await expect(line).toContainText(/Test Member.*Booked/);
  await press(page, "Add closed dates");
  await fillIn(page, { "First day": date });
  await press(page, "Save");
  await expect(
    page.getByRole("alertdialog", { name: "Cancel 1 booking?" }),
  ).toContainText(/10:00.*Golf, Booth A.*Test Member/);
  await snap(page, "office-confirm");
  await press(page, "Go back");
  expect(await bookingsOf(api, member)).toMatchObject([{ state: "booked" }]);
  await press(page, "Save");
  await press(page, "Cancel 1 booking");
  await expect(line).toContainText("Cancelled");
  await expect(panel(page, "Gates")).toContainText("Working");
  await snap(page, "office-gym");
  await expectAccessible(page);

  await phone.goto("/app/inbox");
  await expect(phone.getByText(/Office Koenji will be closed/)).toBeVisible();

  await page.getByRole("link", { name: "History" }).click();
  await expect(page.getByRole("row", { name: /Office Koenji/ })).toHaveCount(4);
  await snap(page, "office-audit");
});

test("an edit never overwrites one made meanwhile, and a failed save keeps what was typed", async ({
  page,
  api,
  context,
}) => {
  const gym = await api.makeGym({ name: "Office Contested" });
  await openOffice(page, `/gyms/${gym.id}/show`);
  await press(page, "Edit details");
  await fillIn(page, { Capacity: "55" });
  await api.call(locationAdminRoutes.changeLocation, {
    params: { id: gym.id },
    body: { capacity: 70 },
  });
  await press(page, "Save");
  await expect(page.getByText(/Someone else changed this/)).toBeVisible();
  await snap(page, "office-conflict");
  expect((await gymFile(api, gym.id)).capacity).toBe(70);
  await press(page, "Load their version");
  await expect(page.getByLabel("Capacity")).toHaveValue("70");

  await fillIn(page, { Area: "Meguro" });
  await context.setOffline(true);
  await press(page, "Save");
  await expect(
    page.getByRole("dialog").getByText(/didn't answer/),
  ).toBeVisible();
  await press(page, "Close");
  await press(page, "Keep editing");
  await context.setOffline(false);
  await press(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();
  expect(await gymFile(api, gym.id)).toMatchObject({
    capacity: 70,
    area: "Meguro",
  });
});

test("an operator takes a booth out by the gym's clock, corrects the count and revokes a gate", async ({
  page,
  api,
}) => {
  const gym = await bookingGym(api, ["golf"], {
    name: "Office Abroad",
    timeZone: "Asia/Kolkata",
  });
  const door = await makeDoor(api, gym.id);
  await door.enter(...(await api.makeMembers(2)));
  await openOffice(
    page,
    `/gyms/${gym.id}/show`,
    await makeStaff(api, "operator"),
  );
  await press(page, "Take something out");
  await choose(page, "Facility", "Golf, Booth A");
  await fillIn(page, {
    From: `${gym.day(2)}T10:00`,
    Until: `${gym.day(2)}T10:30`,
  });
  await press(page, "Save");
  await expect(panel(page, "Out of order")).toContainText("10:30");
  expect(
    (await api.call(bookingAdminRoutes.outages, { params: { id: gym.id } }))
      .items,
  ).toMatchObject([{ startAt: gym.at(2, "13:30") }]);
  await press(page, "Put back");
  await expect(page.getByText("Everything is in service.")).toBeVisible();

  await press(page, "The gym is empty");
  await press(page, "Set to 0");
  await expect(panel(page, "Inside now")).toContainText("0 / 40");
  await press(page, "Revoke Front door");
  await press(page, "Revoke");
  await expect(panel(page, "Gates")).toContainText("Add a gate, so that");
  await expect(
    page.getByRole("link", { name: /^(Staff|Audit log|Sandbox)$/ }),
  ).toHaveCount(0);
});

test("staff find a member who may be sharing a code, cancel for them and refund", async ({
  page,
  api,
}) => {
  const gym = await bookingGym(api, ["nail"], { name: "Office Members" });
  const member = await api.makeMember(gym.id);
  await gym.book(member, gym.at(1, "10:00"));
  const door = await makeDoor(api, gym.id);
  for (let entries = 0; entries < 4; entries++) await door.enter(member);
  await openOffice(page, "/members");
  await fillIn(page, { "Name, e-mail or phone": member.email.toUpperCase() });
  await expect(page.getByRole("row")).toHaveText([/Member/, /Shared code\?/]);
  await snap(page, "office-members");
  await expectAccessible(page);
  await page.getByRole("link", { name: /^Test Member/ }).click();
  await expect(page.getByText(/already inside 3 times/)).toBeVisible();

  await press(page, "Cancel membership");
  await choose(page, "Their reason", "Moving away");
  await press(page, "Cancel the membership");
  await expect(panel(page, "History")).toContainText("Moving away");
  await press(page, "Refund");
  await press(page.getByRole("alertdialog"), "Refund");
  await expect(panel(page, "Payments")).toContainText("Refunded");
  expect((await membershipOf(api, member).membership()).state).toBe(
    "cancel_scheduled",
  );
  await snap(page, "office-member");
  await expectAccessible(page);
});

test("a file is previewed in the encoding chosen, imported and exported", async ({
  page,
}) => {
  const file = (capacity) =>
    Buffer.from(
      "Code;Name;Area;Lat;Lng;Time zone;Capacity;Hours;Closed dates;Facilities\r\n" +
        `OFFICE-1;Office Köpenick;Berlin;52,44;13,58;Europe/Berlin;${capacity};"Mo-Fr 06:00-22:00; PH off";;golf\r\n`,
      "latin1",
    );
  await openOffice(page, "/gyms");
  await press(page, "Import");
  await upload(page, "gyms.csv", file("many"));
  await expect(page.getByRole("alert")).toContainText("not readable as");
  await page.getByLabel("Encoding").selectOption("Windows-1252");
  await expect(page.getByRole("alert")).toContainText("Row 2, column capacity");
  await upload(page, "gyms.csv", file(30));
  await expect(page.getByRole("row", { name: /Köpenick/ })).toContainText(
    /Mon–Fri 06:00–22:00.*PH off/,
  );
  await snap(page, "office-import");
  await expectAccessible(page);
  await press(page, "Import 1 gym");
  await expect(page.getByRole("dialog")).toBeHidden();

  await press(page, "Import");
  await page.getByLabel("Encoding").selectOption("Windows-1252");
  await upload(page, "gyms.csv", file(45));
  await expect(panel(page, "What would change")).toContainText(
    /Capacity\s*30\s*45/,
  );
  await snap(page, "office-import-changes");
  await press(page, "Close");

  await fillIn(page, { "Name, area or code": "kopenick" });
  await expect(page.getByRole("row")).toHaveText([/Gym/, /Office Köpenick/]);
  const download = page.waitForEvent("download");
  await press(page, "Export");
  expect(await readFile(await (await download).path(), "utf8")).toContain(
    "Office Köpenick",
  );
});

test("an admin adds staff, who are signed out when deactivated", async ({
  page,
  newDevice,
}) => {
  const staff = {
    email: "night-shift@gym.example",
    password: "a first password",
  };
  await openOffice(page, "/accounts");
  await press(page, "Add staff");
  await fillIn(page, {
    Name: "Night Shift",
    "E-mail": staff.email,
    "First password": staff.password,
  });
  await press(page, "Save");
  await expect(page.getByRole("row", { name: /Night Shift/ })).toContainText(
    "Operator",
  );
  await snap(page, "office-staff");
  await press(page, "Add staff");
  await fillIn(page, {
    Name: "Twin",
    "E-mail": staff.email,
    "First password": staff.password,
  });
  await press(page, "Save");
  await expect(page.getByLabel("E-mail")).toHaveAttribute(
    "aria-invalid",
    "true",
  );
  await expect(page.getByRole("dialog").getByText(/already/)).toHaveCount(1);
  await press(page, "Close");
  await press(page, "Discard");
  const theirs = await newDevice(desktop);
  await openOffice(theirs, "/accounts", staff);
  await expect(
    theirs.getByText("Only an admin can open this page."),
  ).toBeVisible();
  await expect(theirs.getByRole("button", { name: "Add staff" })).toHaveCount(
    0,
  );

  await press(page, "Edit Night Shift");
  await page.getByLabel("May sign in").uncheck();
  await press(page, "Save");
  await expect(page.getByRole("row", { name: /Night Shift/ })).toContainText(
    "Deactivated",
  );
  await theirs.getByRole("link", { name: "Members" }).click();
  await expect(theirs.getByRole("button", { name: "Sign in" })).toBeVisible();
  await snap(theirs, "office-sign-in");
  await expectAccessible(theirs);
});

test.describe("with a clock of its own", () => {
  test.use({ ownServer: {} });

  test("a failed renewal reaches the outbox and the overview, on one token refresh", async ({
    page,
    api,
  }) => {
    const gym = await api.makeGym({ name: "Office Quiet" });
    await (await makeDoor(api, gym.id)).heartbeat();
    const member = await api.makeMember(gym.id);
    await openOffice(page, "/sandbox");
    await choose(page, "Member", member.email);
    await press(page, "Decline");
    await page.getByText("Their charges will be declined").waitFor();
    const refreshes = [];
    page.on(
      "request",
      (request) =>
        request.url().endsWith("/admin/refresh") && refreshes.push(request),
    );
    await press(page, "+ 1 month");
    await page.getByText("Moved on by 1 month").waitFor();
    // One after each of the jump's two steps, however many calls were waiting.
    expect(refreshes).toHaveLength(2);
    await expect(panel(page, "Outbox")).toContainText(/declined/);
    await snap(page, "office-sandbox");
    await expectAccessible(page);

    await page.getByRole("link", { name: "Overview" }).click();
    await expect(panel(page, "Failed payments")).toContainText("1 in 30 days");
    await expect(panel(page, "Gate trouble at 1 gym")).toContainText(
      /Office Quiet.*Silent/,
    );
    await expectAccessible(page);
  });
});
