import { cautionRoutes } from "@gym/contract/booking/cautions";
import { credentialRoutes } from "@gym/contract/members/accounts/credentials";
import { memberRoutes } from "@gym/contract/members/accounts/member";
import { bodyMetricRoutes } from "@gym/contract/habits/body/bodyMetric";
import { stepRoutes } from "@gym/contract/habits/body/steps";
import { entryRoutes } from "@gym/contract/door/entry/visit";
import { reportRoutes } from "@gym/contract/door/reports";
import { mealRoutes } from "@gym/contract/habits/meals/meal";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import { paymentRoutes } from "@gym/contract/members/membership/payments";
import { photoRoutes } from "@gym/contract/habits/meals/photos";
import { reminderRoutes } from "@gym/contract/habits/reminders";
import { rewardRoutes } from "@gym/contract/habits/rewards/rewards";
import { workoutRoutes } from "@gym/contract/habits/workout";
import { randomUUID } from "node:crypto";
import { signUpByEmail } from "./accounts";
import { membershipOf, testCardToken } from "./membership";
import { bookingGym } from "./booking";
import type { TestClient } from "./client";
import { makeDoor } from "./door";
import { emptyTablePicture, photoForm } from "./photos";

/** A referred, paying member with a record in every feature. `secret` is their name, and is in all that they typed. */
export async function memberWithEverything(
  client: TestClient,
  secret: string = randomUUID(),
) {
  const gym = await bookingGym(client);
  const door = await makeDoor(client, gym.id);
  const friend = await client.makeMember(gym.id);
  const { referralCode } = await client.call(memberRoutes.me, { as: friend });
  const as = await signUpByEmail(client);
  await client.call(memberRoutes.changeMe, {
    as,
    body: {
      name: secret,
      homeLocationId: gym.id,
      referredByCode: referralCode,
    },
  });
  await membershipOf(client, as).join(await testCardToken(client));
  await client.call(membershipRoutes.cancel, { as, body: { note: secret } });
  await client.call(membershipRoutes.resume, { as });
  await door.enter(as);
  await gym.book(friend, gym.at(3, "10:00"));
  const booking = await gym.book(as, gym.at(2, "10:00"));
  const wait = await gym.wait(as, gym.at(3, "10:00"));
  await client.call(cautionRoutes.markRead, {
    as,
    params: { type: "whitening" },
    body: { version: 0 },
  });

  const id = randomUUID();
  const date = gym.day(0);
  const now = (await client.now()).toISOString();
  const { photoRef } = await client.call(photoRoutes.upload, {
    as,
    body: photoForm(await emptyTablePicture()),
  } as { as: typeof as });
  const entries = [
    { exercise: secret, sets: 1, reps: 10, weightKg: 0, minutes: 30 },
  ];
  const items = [{ name: secret, grams: 100, kcal: 100 }];
  await client.call(workoutRoutes.create, { as, body: { id, date, entries } });
  await client.call(mealRoutes.create, {
    as,
    body: { id, eatenAt: now, photoRef, items },
  });
  await client.call(bodyMetricRoutes.create, {
    as,
    body: { id, takenAt: now, weightKg: 60 },
  });
  await client.call(stepRoutes.create, {
    as,
    body: { date, steps: 9000, source: "watch" },
  });
  await client.call(reminderRoutes.save, {
    as,
    body: { weekdays: [1], time: "07:00", bookingReminder: true },
  });
  await client.call(reportRoutes.create, {
    as,
    body: { locationId: gym.id, kind: "other", note: secret },
  });
  await client.call(rewardRoutes.roll, { as });

  const firstId = ({ items }: { items: { id: string }[] }) => items[0]!.id;
  /** By the part of a route's path that comes before the id. */
  const records = {
    bookings: booking.body.id,
    waits: wait.body.id,
    workouts: id,
    meals: id,
    "body-metrics": id,
    media: photoRef,
    payments: firstId(await client.call(paymentRoutes.payments, { as })),
    visits: firstId(await client.call(entryRoutes.visits, { as })),
    tickets: firstId(await client.call(rewardRoutes.tickets, { as })),
    devices: firstId(await client.call(credentialRoutes.devices, { as })),
  };
  return { ...as, secret, gym, door, friend, records };
}
