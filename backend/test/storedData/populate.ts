import { authRoutes } from "@gym/contract/members/accounts/auth";
import { memberRoutes } from "@gym/contract/members/accounts/member";
import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { bodyMetricRoutes } from "@gym/contract/habits/body/bodyMetric";
import { stepRoutes } from "@gym/contract/habits/body/steps";
import { MINUTE } from "@gym/contract/platform/durations";
import { mealRoutes } from "@gym/contract/habits/meals/meal";
import { photoRoutes } from "@gym/contract/habits/meals/photos";
import { reminderRoutes } from "@gym/contract/habits/reminders";
import { rewardRoutes } from "@gym/contract/habits/rewards/rewards";
import { bookingAdminRoutes } from "@gym/contract/office/bookings";
import { videoAdminRoutes } from "@gym/contract/office/catalogue";
import { workoutRoutes } from "@gym/contract/habits/workout";
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { freshPhone, signUpByEmail } from "../accounts";
import { membershipOf, testCardToken } from "../membership";
import { bookingGym } from "../booking";
import type { TestClient } from "../client";
import { codeOf, makeDoor } from "../door";
import { emptyTablePicture, photoForm } from "../photos";

const START = new Date("2040-05-14T09:55+09:00");
const AWKWARD_TEXT = `会員 "A", (b) \\N 🏋 {c}`;

/** The three boxes that make a file an MP4, with `media` inside the last. */
export function smallestVideo(media = Buffer.from("media")) {
  const box = (type: string, content = Buffer.alloc(0)) => {
    const head = Buffer.from(`size${type}`);
    head.writeUInt32BE(head.length + content.length);
    return Buffer.concat([head, content]);
  };
  return Buffer.concat([box("ftyp"), box("moov"), box("mdat", media)]);
}

export const uploadVideo = (client: TestClient, body: Buffer) =>
  client.call(videoAdminRoutes.upload, {
    body,
    headers: { "content-type": "video/mp4" },
  });

async function keepLogs(client: TestClient, as, date: string) {
  const at = START.toISOString();
  const entries = [
    { exercise: AWKWARD_TEXT, sets: 2, reps: 10, weightKg: 12.5, minutes: 30 },
  ];
  const { photoRef } = await client.call(photoRoutes.upload, {
    as,
    body: photoForm(await emptyTablePicture()),
  });
  const items = [{ name: "Rice", grams: 150, kcal: 234, carbG: 55.7 }];
  for (const [route, body] of [
    [workoutRoutes.create, { id: randomUUID(), date, entries }],
    [
      bodyMetricRoutes.create,
      { id: randomUUID(), takenAt: at, date, weightKg: 68.4 },
    ],
    [
      mealRoutes.create,
      { id: randomUUID(), eatenAt: at, date, photoRef, items },
    ],
    [stepRoutes.create, { date, steps: 12_000, source: "health_store" }],
    [
      reminderRoutes.save,
      { weekdays: [1, 4], time: "07:30", bookingReminder: false },
    ],
  ])
    await client.call(route, { as, body });
  return photoRef;
}

/** Puts something in every table and folder of a new sandbox, through the API alone. Returns what it takes to read it back. */
export async function populate(client: TestClient) {
  await client.moveClock(START);
  const gym = await bookingGym(client);
  const door = await makeDoor(client, gym.id);
  const [friend, leaver] = await client.makeMembers(2, gym.id);
  const as = await signUpByEmail(client);
  const { referralCode } = await client.call(memberRoutes.me, { as: friend });
  await client.call(memberRoutes.changeMe, {
    as,
    body: {
      name: AWKWARD_TEXT,
      homeLocationId: gym.id,
      referredByCode: referralCode,
    },
  });
  await membershipOf(client, as).join(await testCardToken(client));
  await membershipOf(client, friend).setOutcome("decline");
  await client.call(privacyRoutes.deleteAccount, {
    as: leaver,
    body: { password: leaver.password },
  });

  await door.scan(await codeOf(client, as), "in", "first");
  // A gym's hour is recorded once its gate has been live throughout.
  for (let minutes = 5; minutes <= 75; minutes += 5) {
    await client.moveClock(new Date(Number(START) + minutes * MINUTE));
    await door.heartbeat();
  }
  await client.refresh(as, friend);
  await door.exit(as);

  assert.equal((await gym.book(as, gym.at(1, "10:00"))).status, 201);
  await gym.book(friend, gym.at(2, "12:00"));
  await gym.wait(as, gym.at(2, "12:00"));
  await client.call(bookingAdminRoutes.addOutage, {
    params: { id: gym.booths[0].id },
    body: { startAt: gym.at(3, "10:00"), endAt: gym.at(3, "12:00") },
  });
  const photoRef = await keepLogs(client, as, gym.day(0));
  await client.call(rewardRoutes.challenges, { as });
  await client.call(rewardRoutes.draw, { as });
  await client.call(rewardRoutes.roll, { as });
  await membershipOf(client, as).cancel("moving");
  await client.call(authRoutes.sendPhoneCode, {
    body: { phone: freshPhone() },
  });
  const { videoUrl } = await uploadVideo(client, smallestVideo());

  const range = `?from=${gym.day(0)}&to=${gym.day(0)}`;
  return {
    member: {
      email: as.email,
      password: as.password,
      refreshToken: as.refreshToken,
    },
    gateKey: door.key,
    paths: {
      member: [
        ...["/me", "/membership", "/payments", "/notices", "/visits"],
        ...["/bookings?scope=all", "/reminders", "/tickets", "/board"],
        ...["/workouts", "/body-metrics", "/meals", "/steps"].map(
          (path) => path + range,
        ),
        `/media/${photoRef}`,
        videoUrl,
      ],
      staff: [
        `/admin/locations/${gym.id}/outages`,
        "/admin/prizes",
        "/admin/audit",
      ],
    },
  };
}
