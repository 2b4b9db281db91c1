import { bookingRoutes, type Booking } from "@gym/contract/booking/bookings";
import { cautionRoutes } from "@gym/contract/booking/cautions";
import { walkInRoutes } from "@gym/contract/booking/walkIns";
import type { FastifyReply } from "fastify";
import { slotRoutes } from "@gym/contract/booking/slots";
import { wholePage } from "@gym/contract/platform/paging";
import {
  bookingAdminRoutes,
  cautionAdminRoutes,
} from "@gym/contract/office/bookings";
import type { BookingArea } from "./wiring";
import type { Api } from "#platform/http/api";
import { languageOf } from "#platform/http/language";

/** A repeat answers 200 in place of 201. */
function made(
  reply: FastifyReply,
  { booking, isNew }: { booking: Booking; isNew: boolean },
): Booking {
  if (!isNew) reply.code(200);
  return booking;
}

function slotController(
  api: Api,
  { slots, slotFinder, outages }: BookingArea,
): void {
  api.handle(slotRoutes.facilitySlots, ({ params, query }) =>
    slots.ofFacility(params.id, query.date).then(wholePage),
  );
  api.handle(slotRoutes.gymSlots, ({ params, query }) =>
    slots.ofGym(params.id, query.type, query.date).then(wholePage),
  );
  api.handle(slotRoutes.slotDays, ({ params, query }) =>
    slots.days(params.id, query.type).then(wholePage),
  );
  api.handle(slotRoutes.offers, ({ params }) =>
    slots.offers(params.id).then(wholePage),
  );
  api.handle(slotRoutes.outOfOrder, ({ params }) =>
    outages.outOfOrder(params.id).then(wholePage),
  );
  api.handle(slotRoutes.nearestSlots, ({ params, query }) =>
    slotFinder.nearest(params.id, query.type, query.startAt).then(wholePage),
  );
  api.handle(slotRoutes.findSlots, ({ query }) =>
    slotFinder.find(query).then(wholePage),
  );
}

function memberController(
  api: Api,
  { bookings, waits, walkIns }: BookingArea,
): void {
  api.handle(bookingRoutes.book, async ({ memberId, body, reply }) =>
    made(reply, await bookings.book(memberId, body)),
  );
  api.handle(walkInRoutes.takeNow, async ({ memberId, body, reply }) =>
    made(reply, await walkIns.take(memberId, body)),
  );
  api.handle(walkInRoutes.freeNow, ({ memberId }) =>
    walkIns.freeNow(memberId).then(wholePage),
  );
  api.handle(bookingRoutes.usualTimes, ({ memberId }) =>
    bookings.usualTimes(memberId),
  );
  api.handle(bookingRoutes.bookings, ({ memberId, query }) =>
    bookings.list(memberId, query),
  );
  api.handle(bookingRoutes.holdings, ({ memberId }) =>
    bookings.holdings(memberId),
  );
  api.handle(bookingRoutes.cancel, ({ memberId, params }) =>
    bookings.cancel(memberId, params.id),
  );
  api.handle(bookingRoutes.move, ({ memberId, params, body }) =>
    bookings.move(memberId, params.id, body),
  );
  api.handle(
    bookingRoutes.calendarFile,
    async ({ memberId, params, request, reply }) => {
      const language = languageOf(request);
      const file = await bookings.calendarFile(memberId, params.id, language);
      return reply
        .type("text/calendar; charset=utf-8")
        .header("content-disposition", 'attachment; filename="booking.ics"')
        .send(file);
    },
  );
  api.handle(bookingRoutes.wait, ({ memberId, body }) =>
    waits.join(memberId, body),
  );
  api.handle(bookingRoutes.stopWaiting, ({ memberId, params }) =>
    waits.leave(memberId, params.id),
  );
}

function cautionController(api: Api, { cautions }: BookingArea): void {
  api.handle(cautionRoutes.unread, ({ memberId }) =>
    cautions.unread(memberId).then(wholePage),
  );
  api.handle(cautionRoutes.markRead, ({ memberId, params, body }) =>
    cautions.markRead(memberId, params.type, body.version),
  );
  api.handle(cautionAdminRoutes.list, () => cautions.list().then(wholePage));
  api.handle(cautionAdminRoutes.change, ({ params, body }) =>
    cautions.change({ ...params, ...body }),
  );
  api.handle(cautionAdminRoutes.readings, ({ params }) =>
    cautions.readings(params.id).then(wholePage),
  );
}

function adminController(api: Api, { bookings, outages }: BookingArea): void {
  api.handle(bookingAdminRoutes.book, async ({ params, body, reply }) =>
    made(reply, await bookings.book(params.id, body, "staff")),
  );
  api.handle(bookingAdminRoutes.move, ({ params, body }) =>
    bookings.move(params.id, params.bookingId, body, "staff"),
  );
  api.handle(bookingAdminRoutes.cancel, ({ params }) =>
    bookings.cancel(params.id, params.bookingId, "staff"),
  );
  api.handle(bookingAdminRoutes.daySheet, ({ params, query }) =>
    bookings.daySheet(params.id, query.date).then(wholePage),
  );
  api.handle(bookingAdminRoutes.outages, ({ params }) =>
    outages.outages(params.id).then(wholePage),
  );
  api.handle(bookingAdminRoutes.addOutage, ({ params, query, body }) =>
    outages.addOutage(params.id, body, query),
  );
  api.handle(bookingAdminRoutes.removeOutage, ({ params }) =>
    outages.removeOutage(params.id),
  );
}

export function bookingController(api: Api, services: BookingArea): void {
  slotController(api, services);
  memberController(api, services);
  cautionController(api, services);
  adminController(api, services);
}
