export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Every answer carries the server's clock in this header, in milliseconds since 1970. */
export const SERVER_TIME_HEADER = "x-server-time";
