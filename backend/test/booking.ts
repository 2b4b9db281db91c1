import { bookingRoutes } from "@gym/contract/booking/bookings";
import { slotRoutes } from "@gym/contract/booking/slots";
import { walkInRoutes } from "@gym/contract/booking/walkIns";
import { bookingAdminRoutes } from "@gym/contract/office/bookings";
import type { BookableType } from "@gym/contract/gyms/location";
import { inboxRoutes } from "@gym/contract/members/inbox";
import type { NewLocation } from "@gym/contract/office/locations";
import { addDays, localDayAt } from "#platform/time/localDay";
import type { Bearer, TestClient } from "./client";

/** A gym with one booth of each kind given, and short ways to book there. Days count from today in Tokyo. */
export async function bookingGym(
  client: TestClient,
  types: BookableType[] = ["golf"],
  fields: Partial<NewLocation> = {},
) {
  const gym = await client.makeGym(fields);
  const booths = [];
  for (const [n, type] of types.entries()) {
    const twins = types.slice(0, n).filter((other) => other === type).length;
    const name = `Booth ${String.fromCharCode("A".charCodeAt(0) + twins)}`;
    booths.push(await client.makeBooth(gym.id, type, { name }));
  }
  const today = localDayAt("Asia/Tokyo", await client.now()).date;
  const usual = types[0]!;
  const day = (offset: number) => addDays(today, offset);
  const slots = async (date: string, type = usual, via = client) =>
    (
      await via.call(slotRoutes.gymSlots, {
        params: { id: gym.id },
        query: { type, date },
      })
    ).items;
  return {
    id: gym.id,
    booths,
    day,
    at: (offset: number, time: string) =>
      new Date(`${day(offset)}T${time}+09:00`).toISOString(),
    slots,
    stateAt: async (startAt: string, type = usual) =>
      (
        await slots(localDayAt(gym.timeZone, Date.parse(startAt)).date, type)
      ).find((slot) => slot.startAt === startAt)?.state,
    book: (as: Bearer, startAt: string, type = usual, via = client) =>
      via.send(bookingRoutes.book, {
        as,
        body: { locationId: gym.id, type, startAt },
      }),
    takeNow: (as: Bearer, type = usual, via = client) =>
      via.send(walkInRoutes.takeNow, {
        as,
        body: { locationId: gym.id, type },
      }),
    breakBooth: (id: string, startAt: string, endAt: string, query = {}) =>
      client.send(bookingAdminRoutes.addOutage, {
        params: { id },
        query,
        body: { startAt, endAt },
      }),
    wait: (as: Bearer, startAt: string, noticeMinutes?: number) =>
      client.send(bookingRoutes.wait, {
        as,
        body: { locationId: gym.id, type: usual, startAt, noticeMinutes },
      }),
  };
}

export const bookingsOf = async (
  client: TestClient,
  as: Bearer,
  scope: "upcoming" | "history" | "all" = "all",
) =>
  (await client.call(bookingRoutes.bookings, { as, query: { scope } })).items;

export const waitsOf = async (client: TestClient, as: Bearer) =>
  (await client.call(bookingRoutes.holdings, { as })).waits;

export const cancelBooking = (client: TestClient, as: Bearer, id: string) =>
  client.send(bookingRoutes.cancel, { as, params: { id } });

/** Each answer's error code, or its status when it succeeded. */
export const outcomeOf = (answer: {
  status: number;
  body: { code?: string };
}) => answer.body.code ?? answer.status;

export function tally(answers: Parameters<typeof outcomeOf>[0][]) {
  const counts: Record<string, number> = {};
  for (const outcome of answers.map(outcomeOf))
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

/** The member's notices about bookings and waits, newest first. */
export async function bookingNotices(client: TestClient, as: Bearer) {
  const { items } = await client.call(inboxRoutes.notices, { as });
  return items.filter(({ kind }) => /^(booking|slot|wait)_/.test(kind));
}
