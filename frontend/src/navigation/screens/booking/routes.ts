import { defineScreen } from "@/navigation/defineScreen";
import { BookingScreen } from "./BookingScreen";
import { FindSlotScreen } from "./FindSlotScreen";
import { MyBookingsScreen } from "./MyBookingsScreen";

export const bookingScreens = {
  Booking: defineScreen("everyone", "book", () => BookingScreen),
  FindSlot: defineScreen("everyone", "find-slot", () => FindSlotScreen),
  MyBookings: defineScreen("members", "bookings", () => MyBookingsScreen),
};
