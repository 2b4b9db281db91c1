import { bookingRoutes } from "@gym/contract/booking/bookings";
import { slotRoutes } from "@gym/contract/booking/slots";
import { callRoute } from "./callRoute";
import { defineService } from "./defineService";

// A slot that was free yesterday says nothing about today, so none is kept on disk.
const SLOTS = { provides: ["Slots"], saved: false };
const BOOKINGS = { provides: ["Bookings"] };
const CHANGE = { invalidates: ["Slots", "Bookings"] };

const bookingService = defineService((endpoint) => ({
  gymSlots: endpoint.query(slotRoutes.gymSlots, SLOTS),
  slotDays: endpoint.query(slotRoutes.slotDays, SLOTS),
  facilityOffers: endpoint.query(slotRoutes.offers, SLOTS),
  foundSlots: endpoint.query(slotRoutes.findSlots, SLOTS),
  holdings: endpoint.query(bookingRoutes.holdings, {
    provides: ["Bookings", "Membership"],
  }),
  bookingList: endpoint.pagedList(bookingRoutes.bookings, BOOKINGS),
  bookSlot: endpoint.mutation(bookingRoutes.book, CHANGE),
  moveBooking: endpoint.mutation(bookingRoutes.move, CHANGE),
  cancelBooking: endpoint.mutation(bookingRoutes.cancel, CHANGE),
  waitForSlot: endpoint.mutation(bookingRoutes.wait, CHANGE),
  stopWaiting: endpoint.mutation(bookingRoutes.stopWaiting, CHANGE),
}));

export const {
  useGymSlotsQuery,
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
