import { cautionAdminRoutes } from "@gym/contract/office/bookings";
import { bookingGym, bookingsOf } from "../../backend/test/booking";
import { makeDoor } from "../../backend/test/door";
import {
  desktop,
  expect,
  expectAccessible,
  signIn,
  snap,
  test,
} from "../support";
import { button, heading, press } from "../support/controls";
import { choose, openOffice, panel } from "../support/office";

test.use({ ownServer: {} });

test("a member inside takes a no-show's booth after its safety notes, reports it, and staff put it out of order", async ({
  page,
  api,
  newDevice,
}) => {
  const gym = await bookingGym(api, ["whitening", "whitening", "golf"], {
    name: "Koenji",
  });
  const door = await makeDoor(api, gym.id);
  const [member, rival, ...holders] = await api.makeMembers(4, gym.id);
  for (const holder of holders) await gym.book(holder, gym.at(1, "10:00"));
  await api.moveClock(gym.at(1, "10:16"), member, rival);
  await door.heartbeat();
  await door.enter(member, rival);

  await signIn(page, member);
  await button(page, "Use it now: Golf").scrollIntoViewIfNeeded();
  await snap(page, "free-now");
  await expectAccessible(page);
  await gym.takeNow(rival, "golf");
  await expect(button(page, "Use it now: Golf")).toBeHidden();
  await press(page, "Use it now: Whitening");
  await expect(
    page.getByRole("dialog", { name: "Before you use it" }),
  ).toContainText("do not swallow the gel");
  await snap(page, "cautions");
  await press(page, "I've read these");
  await expect(heading(page, "Booth A is yours")).toBeVisible();
  await snap(page, "walk-in");
  expect(
    (await api.call(cautionAdminRoutes.readings, { params: { id: member.id } }))
      .items,
  ).toHaveLength(1);

  await press(page, "Back", /^Your booth.*Until 10:30.*Whitening/i);
  await press(page, "It's broken", /^Send/);
  const office = await newDevice(desktop);
  await openOffice(office, "/alerts");
  await press(office, "Put out of order", "Cancel 1 booking");
  await expect(office.getByText("Out of order", { exact: true })).toBeVisible();
  await snap(office, "office-alert");
  expect(await bookingsOf(api, member)).toMatchObject([
    { cancelledFor: "out_of_order" },
  ]);

  await page.goto(`/app/gyms/${gym.id}`);
  await page
    .getByText(/^Booth A is out of order until/)
    .scrollIntoViewIfNeeded();
  await snap(page, "out-of-order");
});

test("staff book, move and cancel for a member, whose Home follows", async ({
  page,
  api,
  newDevice,
}) => {
  const gym = await bookingGym(api, ["golf"], { name: "Koenji" });
  const member = await api.makeMember(gym.id);
  const office = await newDevice(desktop);
  await Promise.all([
    signIn(page, member),
    openOffice(office, `/members/${member.id}/show`),
  ]);
  const bookings = panel(office, "Bookings");
  const dialog = office.getByRole("dialog");

  await press(bookings, "Book for this member");
  await choose(office, "What to book", "Golf");
  await choose(office, "Day", `${Number(gym.day(2).slice(-2))} `);
  await choose(office, "Time at the gym", "19:00–19:30");
  await snap(office, "office-book");
  await press(dialog, "Book");
  await expect(button(page, /^Next booking.*19:00/i)).toBeVisible();

  await press(bookings, /^Move the booking/);
  await choose(office, "Time at the gym", "20:00–20:30");
  await press(dialog, "Move");
  await expect(button(page, /^Next booking.*20:00/i)).toBeVisible();
  await snap(office, "office-bookings");
  await press(bookings, "Cancel");
  await press(office, "Cancel booking");
  await expect(button(page, /^Next booking/i)).toBeHidden();

  await office.getByRole("link", { name: "Safety notes" }).click();
  await press(office, "Edit the notes for Whitening");
  await office.getByLabel("Cautions in English").fill("Rinse first.");
  await snap(office, "office-cautions");
  await press(office, "Save");
  await expect(panel(office, "Whitening")).toContainText("Rinse first.");
});
