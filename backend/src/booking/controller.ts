import { bookingRoutes } from "@gym/contract/booking/bookings";
import { slotRoutes } from "@gym/contract/booking/slots";
import { wholePage } from "@gym/contract/platform/paging";
import { bookingAdminRoutes } from "@gym/contract/office/bookings";
import type { BookingArea } from "./wiring";
import type { Api } from "#platform/http/api";
import { languageOf } from "#platform/http/language";

function slotController(api: Api, { slots, slotFinder }: BookingArea): void {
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
  api.handle(slotRoutes.findSlots, ({ query }) =>
    slotFinder.find(query).then(wholePage),
  );
}

function memberController(api: Api, { bookings, waits }: BookingArea): void {
  api.handle(bookingRoutes.book, async ({ memberId, body, reply }) => {
    const { booking, isNew } = await bookings.book(memberId, body);
    if (!isNew) reply.code(200);
    return booking;
  });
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

function adminController(api: Api, { bookings, closures }: BookingArea): void {
  api.handle(bookingAdminRoutes.daySheet, ({ params, query }) =>
    bookings.daySheet(params.id, query.date).then(wholePage),
  );
  api.handle(bookingAdminRoutes.outages, ({ params }) =>
    closures.outages(params.id).then(wholePage),
  );
  api.handle(bookingAdminRoutes.addOutage, ({ params, query, body }) =>
    closures.addOutage(params.id, body, query),
  );
  api.handle(bookingAdminRoutes.removeOutage, ({ params }) =>
    closures.removeOutage(params.id),
  );
}

export function bookingController(api: Api, services: BookingArea): void {
  slotController(api, services);
  memberController(api, services);
  adminController(api, services);
}
