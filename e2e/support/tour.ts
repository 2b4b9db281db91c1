import { bodyMetricRoutes } from "@gym/contract/habits/body/bodyMetric";
import { bookingRoutes } from "@gym/contract/booking/bookings";
import { DAY } from "@gym/contract/platform/durations";
import { mealRoutes } from "@gym/contract/habits/meals/meal";
import { paymentRoutes } from "@gym/contract/members/membership/payments";
import { catalogueRoutes } from "@gym/contract/habits/catalogue";
import { workoutRoutes } from "@gym/contract/habits/workout";
import { randomUUID } from "node:crypto";
import type { Bearer, TestClient } from "../../backend/test/client";
import { dayInTokyo } from "./days";

/** A screen by its name in the app's navigation. `label` tells apart two stops at one screen. */
export interface Stop {
  name: string;
  params?: object;
  label?: string;
}

const GUEST_SCREENS = [
  "SignUp",
  "SignIn",
  "ResetPassword",
  "SetUpSignIn",
  "BrowseGyms",
];
const MEMBER_SCREENS = [
  "EntryQr",
  "Gyms",
  "Train",
  "Log",
  "Rewards",
  "MyBookings",
  "Visits",
  "Help",
  "Report",
  "Inbox",
  "Guide",
  "Legal",
  "Account",
  "AccountName",
  "AccountHomeGym",
  "AccountEmail",
  "VerifyEmail",
  "AccountPhone",
  "AccountPassword",
  "AccountDevices",
  "DeleteAccount",
  "Membership",
  "UpdateCard",
  "EndPause",
  "PauseMembership",
  "CancelMembership",
  "Payments",
  "Referral",
  "Reminders",
  "Machines",
  "Programs",
  "GoalQuiz",
  "WorkoutHistory",
  "WorkoutEditor",
  "Session",
  "MealEditor",
  "Scale",
  "Watch",
  "UnsentLogs",
  "PrizeHistory",
  "NotFound",
];

const DAYS_LOGGED = 7;

async function logDay(api: TestClient, as: Bearer, time: number) {
  const [date, at] = [dayInTokyo(0, time), new Date(time).toISOString()];
  const entry = {
    exercise: "Leg press",
    sets: 2,
    reps: 12,
    weightKg: 35,
    minutes: 4,
  };
  const item = { name: "Beef bowl", grams: 400, kcal: 700 };
  await api.call(workoutRoutes.create, {
    as,
    body: { id: randomUUID(), date, entries: [entry] },
  });
  await api.call(mealRoutes.create, {
    as,
    body: { id: randomUUID(), date, eatenAt: at, items: [item] },
  });
  await api.call(bodyMetricRoutes.create, {
    as,
    body: { id: randomUUID(), date, takenAt: at, weightKg: 60 },
  });
}

/** Makes a member with a booking and a week of logs, and lists every screen that can be opened from Welcome or Home. */
export async function prepareTour(api: TestClient) {
  const gym = await api.makeGym();
  await api.makeBooth(gym.id);
  const as = await api.makeMember(gym.id);
  const now = (await api.now()).getTime();
  for (let days = 0; days < DAYS_LOGGED; days++)
    await logDay(api, as, now - days * DAY);
  const tomorrow = dayInTokyo(0, now + DAY);
  const startAt = `${tomorrow}T03:00:00.000Z`;
  await api.call(bookingRoutes.book, {
    as,
    body: { locationId: gym.id, type: "golf", startAt },
  });
  const [payment] = (await api.call(paymentRoutes.payments, { as })).items;
  const [machine] = (await api.call(catalogueRoutes.machines, { as })).items;
  const [program] = (await api.call(catalogueRoutes.programs, { as })).items;

  const memberStops: Stop[] = [
    ...MEMBER_SCREENS.map((name) => ({ name })),
    { name: "Log", params: { panel: "meals" }, label: "Meals" },
    { name: "GymDetail", params: { id: gym.id } },
    {
      name: "Booking",
      params: { locationId: gym.id, type: "golf", date: tomorrow },
    },
    { name: "FindSlot", params: { type: "golf" } },
    { name: "Receipt", params: { id: payment!.id } },
    { name: "Machine", params: { id: machine!.id } },
    { name: "Program", params: { id: program!.id } },
  ];
  const guestStops: Stop[] = GUEST_SCREENS.map((name) => ({ name }));
  return { member: as, guestStops, memberStops };
}
