import { bookingController } from "./controller";

export const bookingControllers = [bookingController];

export { stateAsOf } from "./fragments";
export { boothsOf } from "./grid";
export { createBooking, type BookingArea } from "./wiring";
