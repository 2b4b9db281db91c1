import { bookingController } from "./controller";

export const bookingControllers = [bookingController];

export { boothsOf } from "./grid";
export { countBookings } from "./repository";
export { createBooking, type BookingArea } from "./wiring";
