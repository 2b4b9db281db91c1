import { bookingRoutes, type Booking } from "@gym/contract/booking/bookings";
import { cautionRoutes } from "@gym/contract/booking/cautions";
import { slotRoutes } from "@gym/contract/booking/slots";
import { walkInRoutes } from "@gym/contract/booking/walkIns";
import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from "@reduxjs/toolkit";
import { callRoute } from "./callRoute";
import { defineService } from "./defineService";

// A slot that was free yesterday says nothing about today, so none is kept on disk.
const SLOTS = { provides: ["Slots"], saved: false };
const BOOKINGS = { provides: ["Bookings"] };
const CHANGE = { invalidates: ["Slots", "Bookings"] };

const PLACEMENT = {
  ...CHANGE,
  onSuccess: (
    made: Booking,
    dispatch: ThunkDispatch<unknown, unknown, UnknownAction>,
  ) => dispatch(heldNow(made)),
};

const bookingService = defineService((endpoint) => ({
  gymSlots: endpoint.query(slotRoutes.gymSlots, SLOTS),
  slotDays: endpoint.query(slotRoutes.slotDays, SLOTS),
  facilityOffers: endpoint.query(slotRoutes.offers, SLOTS),
  foundSlots: endpoint.query(slotRoutes.findSlots, SLOTS),
  nearestSlots: endpoint.query(slotRoutes.nearestSlots, SLOTS),
  outOfOrder: endpoint.query(slotRoutes.outOfOrder, SLOTS),
  freeNow: endpoint.query(walkInRoutes.freeNow, {
    provides: ["Slots", "Bookings"],
    saved: false,
  }),
  usualTimes: endpoint.query(bookingRoutes.usualTimes),
  unreadCautions: endpoint.query(cautionRoutes.unread, {
    provides: ["Cautions"],
  }),
  markCautionRead: endpoint.mutation(cautionRoutes.markRead, {
    invalidates: ["Cautions"],
  }),
  holdings: endpoint.query(bookingRoutes.holdings, {
    provides: ["Bookings", "Membership"],
  }),
  bookingList: endpoint.pagedList(bookingRoutes.bookings, BOOKINGS),
  bookSlot: endpoint.mutation(bookingRoutes.book, PLACEMENT),
  moveBooking: endpoint.mutation(bookingRoutes.move, PLACEMENT),
  takeNow: endpoint.mutation(walkInRoutes.takeNow, PLACEMENT),
  cancelBooking: endpoint.mutation(bookingRoutes.cancel, CHANGE),
  waitForSlot: endpoint.mutation(bookingRoutes.wait, CHANGE),
  stopWaiting: endpoint.mutation(bookingRoutes.stopWaiting, CHANGE),
}));

/** The confirmation is drawn from the member's holdings, and does not wait for them to be read again. */
function heldNow(
  made: Booking,
): ThunkAction<unknown, unknown, unknown, UnknownAction> {
  return bookingService.util.updateQueryData("holdings", undefined, (held) => {
    held.bookings = [
      ...held.bookings.filter(({ id }) => id !== made.id),
      made,
    ].sort((a, b) => a.startAt.localeCompare(b.startAt));
  }) as ReturnType<typeof heldNow>;
}

export const {
  useGymSlotsQuery,
  useLazyGymSlotsQuery,
  useNearestSlotsQuery,
  useOutOfOrderQuery,
  useFreeNowQuery,
  useUsualTimesQuery,
  useUnreadCautionsQuery,
  useMarkCautionReadMutation,
  useTakeNowMutation,
  useSlotDaysQuery,
  useFacilityOffersQuery,
  useFoundSlotsQuery,
  useHoldingsQuery,
  useBookingListInfiniteQuery,
  useBookSlotMutation,
  useMoveBookingMutation,
  useCancelBookingMutation,
  useWaitForSlotMutation,
  useStopWaitingMutation,
} = bookingService;

export const fetchCalendarFile = async (id: string) =>
  String(await callRoute(bookingRoutes.calendarFile, { params: { id } }));
