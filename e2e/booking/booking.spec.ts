import { readFile } from "node:fs/promises";
import { bookingRoutes } from "@gym/contract/booking/bookings";
import { BOOKABLE_TYPES } from "@gym/contract/gyms/location";
import { everyDay } from "@gym/contract/gyms/openHours";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import type { Page } from "@playwright/test";
import { bookingGym, bookingsOf } from "../../backend/test/booking";
import { expect, expectAccessible, signIn, snap, test } from "../support";
import { button, heading, press } from "../support/controls";

const DAYTIME = everyDay({ open: "09:00", close: "22:00" });

const pickerOf = (gym, day = 2) =>
  `/app/book?locationId=${gym.id}&type=golf&date=${gym.day(day)}`;
const card = (page: Page, time: string) =>
  page.getByRole("group", { name: new RegExp(`^Golf, .*${time}`) });

const closeOn = (api, gym, day: number) =>
  api.call(locationAdminRoutes.changeLocation, {
    params: { id: gym.id },
    body: { closedDates: [gym.day(day)] },
  });

test("acceptance check 4: a slot booked by one member shows as taken and is refused to another", async ({
  page,
  api,
  newDevice,
}) => {
  const gym = await bookingGym(api, ["golf"], {
    name: "Ebisu",
    openHours: DAYTIME,
  });
  const [a, b] = await api.makeMembers(2, gym.id);
  const other = await newDevice();
  await Promise.all([
    signIn(page, a, pickerOf(gym)),
    signIn(other, b, pickerOf(gym)),
  ]);
  for (const phone of [page, other]) await press(phone, "10:00, Free", "Book");
  await snap(page, "confirm");

  await press(page, "Confirm booking");
  await expect(card(page, "10:00")).toBeVisible();
  await press(other, "Confirm booking");
  const lost = other.getByRole("dialog", { name: "Just taken" });
  await expect(lost.getByRole("button", { name: /^\d\d:\d\d/ })).toHaveText([
    /^09:00/,
    /^09:30/,
    /^10:30/,
  ]);
  expect(await bookingsOf(api, b)).toEqual([]);
  await snap(other, "lost");
  await expectAccessible(other);

  await press(other, /^10:30–11:00/, "Confirm booking");
  await expect(card(other, "10:30")).toBeVisible();
  await press(other, "Back");
  await expect(button(other, "10:00, Taken")).toBeVisible();
  await expect(button(other, "10:30, Yours")).toBeVisible();
});

test("four presses lead from Home to a booking, which can be saved, cancelled and booked again", async ({
  page,
  api,
}) => {
  const gym = await bookingGym(api, [...BOOKABLE_TYPES], { name: "Nakano" });
  // The picker then opens on tomorrow, so no slot starts during the test.
  await closeOn(api, gym, 0);
  const member = await api.makeMember(gym.id);
  await signIn(page, member);
  await page.evaluate(() => {
    window.presses = 0;
    addEventListener("click", () => window.presses++, true);
  });
  await press(page, "Golf");
  await expect(button(page, "10:00, Free")).toHaveAttribute(
    "aria-pressed",
    "true",
  );
  await snap(page, "picker");
  await press(page, "23:30, Free");
  await press(page, "Book", "Confirm booking");
  await expect(card(page, "23:30")).toBeVisible();
  expect(await page.evaluate(() => window.presses)).toBeLessThanOrEqual(4);
  await expect(heading(page, "You're booked")).toBeVisible();
  await expect(card(page, "23:30")).toContainText(
    /Nakano.*Booth A.*Bring flat shoes.*Arrive within 15 minutes/,
  );
  await snap(page, "booked");
  await expectAccessible(page);

  const download = page.waitForEvent("download");
  await press(page, "Add to calendar");
  expect(await readFile(await (await download).path(), "utf8")).toContain(
    "SUMMARY:Golf · Booth A",
  );

  // Their usual time is now 23:30, where the golf stands.
  await page.goto("/app/book?type=nail");
  await expect(button(page, "23:00, Free")).toHaveAttribute(
    "aria-pressed",
    "true",
  );

  await page.goto("/app/");
  await expect(button(page, /^Home gym/i)).toBeInViewport({ ratio: 1 });
  await button(page, /^Next booking.*Golf/i).scrollIntoViewIfNeeded();
  await snap(page, "home");
  await press(page, /^Next booking.*Golf/i, "Cancel");
  await snap(page, "cancel");
  await press(page, "Cancel booking");
  await expect(page.getByText("Cancelled", { exact: true })).toBeVisible();
  await expect(card(page, "23:30")).toBeHidden();
  await press(page, "Book again");
  await expect(button(page, "23:30, Free")).toBeVisible();
});

test("a limit is explained before the tap, and a move hands the old slot to the member waiting", async ({
  page,
  api,
  newDevice,
}) => {
  const gym = await bookingGym(api, ["golf", "nail"], {
    name: "Meguro",
    openHours: DAYTIME,
  });
  await closeOn(api, gym, 3);
  const [holder, waiter] = await api.makeMembers(2, gym.id);
  const other = await newDevice();
  await signIn(other, waiter, pickerOf(gym));
  await expect(button(other, /, Closed$/)).toBeVisible();
  await expect(button(other, "10:00, Free")).toBeVisible();
  await gym.book(holder, gym.at(2, "10:00"));
  await gym.book(waiter, gym.at(4, "18:00"), "nail");
  await press(other, "10:00, Taken", "Wait for this slot");
  await snap(other, "wait");
  await press(other, "Start waiting");
  await expect(other.getByText(/^Number 1 in line/)).toBeVisible();
  await snap(other, "bookings");

  await signIn(page, holder, pickerOf(gym));
  await press(page, "11:00, Free");
  await expect(
    page.getByText(/^You already have golf on \w+day/),
  ).toBeVisible();
  await snap(page, "limit");
  await expectAccessible(page);
  await press(page, "Move it here", "Confirm move");
  await expect(card(page, "11:00")).toBeVisible();
  await expect(card(other, "10:00")).toBeVisible();

  await press(page, "Move");
  await expect(button(page, "10:30, Free")).toHaveAttribute(
    "aria-pressed",
    "true",
  );
  await press(page, "12:00, Free");
  await snap(page, "move");
  await press(page, "Move it here", "Confirm move");
  await expect(card(page, "12:00")).toBeVisible();
  expect(await bookingsOf(api, holder)).toHaveLength(1);

  await press(page, "Same time next week");
  await expect(heading(page, "You're booked")).toBeVisible();
  expect(await bookingsOf(api, holder, "upcoming")).toMatchObject([
    { startAt: gym.at(2, "12:00") },
    { startAt: gym.at(9, "12:00") },
  ]);
});

test("Find me a slot offers a nearby gym, and a retry after a lost answer books once", async ({
  page,
  api,
}) => {
  const home = await bookingGym(api, ["nail"], {
    name: "Aomori",
    lat: 40.82,
    lng: 140.74,
  });
  await bookingGym(api, ["golf"], {
    name: "Aomori East",
    lat: 40.82,
    lng: 140.77,
  });
  await bookingGym(api, ["golf"], {
    name: "Aomori South",
    lat: 40.78,
    lng: 140.74,
  });
  const member = await api.makeMember(home.id);
  await signIn(page, member);
  await press(page, "Find me a slot", "Golf", /^Tomorrow/, "Evening");
  const row = page.getByRole("group", { name: /18:00, Aomori East$/ });
  await expect(row).toContainText("2.5 km");
  await snap(page, "find");
  await expectAccessible(page);
  await expect(
    page.getByRole("group", { name: "Day", exact: true }).getByRole("button"),
  ).toHaveCount(15);
  await press(page, "Show more");
  await expect(page.getByRole("group", { name: /Aomori East$/ })).toHaveCount(
    6,
  );
  await press(row, /See the whole day$/);
  await expect(button(page, "18:00, Free")).toHaveAttribute(
    "aria-pressed",
    "true",
  );
  await press(page, "Back");

  await page.route(
    "**/bookings",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await row.getByRole("button", { name: "Book" }).click();
  await press(page, "Confirm booking");
  await page.getByRole("dialog").getByRole("button", { name: "Retry" }).click();
  await expect(card(page, "18:00")).toContainText("Aomori East");
  expect(await bookingsOf(api, member)).toHaveLength(1);

  // Tomorrow's golf is used, so "Any day" passes over tomorrow.
  await press(page, "Find me a slot", "Golf", "Night");
  const found = page.getByRole("group", { name: /Aomori East$/ });
  await expect(found.first()).toBeVisible();
  await expect(found.filter({ hasText: "Tomorrow" })).toHaveCount(0);
  await expect(button(page, "Move it here")).toHaveCount(0);
  await snap(page, "find-any-day");
});

test.describe("on a small phone in another zone", () => {
  test.use({
    ownServer: {},
    timezoneId: "America/Los_Angeles",
    viewport: { width: 320, height: 640 },
  });

  test("a prospect sees the gym's time, with the repeated hour told apart, and is led to sign-up", async ({
    page,
    api,
  }) => {
    await api.moveClock("2041-10-25T12:00:00Z");
    const gym = await bookingGym(api, ["golf"], {
      name: "Mitte",
      timeZone: "Europe/Berlin",
    });
    await api.call(bookingRoutes.book, {
      as: await api.makeMember(),
      body: {
        locationId: gym.id,
        type: "golf",
        startAt: "2041-10-27T00:00:00Z",
      },
    });
    await page.goto(pickerOf(gym));
    await press(page, "Show earlier slots");
    await expect(button(page, "02:00 UTC+2, Taken")).toBeVisible();
    await press(page, "02:00 UTC+1, Free");
    await expect(page.getByText("Times are the gym's (UTC+1)")).toBeVisible();
    await snap(page, "small");
    await press(page, "Join to book");
    await expect(page).toHaveURL(/\/app\/join/);
    const returnTo = new URL(page.url()).searchParams.get("returnTo");
    await signIn(page, await api.makeMember(), `/app${returnTo}`);
    await expect(button(page, "02:00 UTC+1, Free")).toHaveAttribute(
      "aria-pressed",
      "true",
    );
  });
});
