import {
  reminderRoutes,
  USUAL_REMINDERS,
} from "@gym/contract/habits/reminders";
import { expect, test } from "vitest";
import { useTestServer } from "#test/server";

const { client } = await useTestServer();
const settings = { weekdays: [0, 3], time: "07:00", bookingReminder: false };

test("settings are kept for their member alone, with each weekday once", async () => {
  const [as, other] = await client.makeMembers(2);
  await client.call(reminderRoutes.save, { as, body: USUAL_REMINDERS });
  await client.call(reminderRoutes.save, {
    as,
    body: { ...settings, weekdays: [3, 0, 3] },
  });
  expect(await client.call(reminderRoutes.settings, { as })).toEqual(settings);
  expect(await client.call(reminderRoutes.settings, { as: other })).toEqual(
    USUAL_REMINDERS,
  );
});

test.each([
  { time: "24:00" },
  { time: "7:00" },
  { time: "07:00:30" },
  { weekdays: [7] },
])("%j is refused", async (wrong) => {
  const answer = await client.send(reminderRoutes.save, {
    as: await client.makeMember(),
    body: { ...settings, ...wrong },
  });
  expect(answer.status).toBe(422);
});

test("changes made on several devices at once all stay", async () => {
  const as = await client.makeMember();
  const changes = [
    { days: { 0: true } },
    { days: { 3: true, 5: false } },
    { time: "07:00" },
    { bookingReminder: false },
  ];
  await Promise.all(
    changes.map((body) => client.call(reminderRoutes.change, { as, body })),
  );
  expect(await client.call(reminderRoutes.settings, { as })).toEqual(settings);
});
