/** A Wednesday, 13:05 in Tokyo: gyms are open, and no slot, day, week or month is about to end. */
export const TEST_START = Date.parse(
  process.env.TEST_START ?? "2027-01-13T13:05:00+09:00",
);

let shift: number | undefined;

/** Its source is also run in servers and pages, so it may use nothing from outside itself. */
function shiftDate(milliseconds: number) {
  const realNow = Date.now;
  Date.now = () => realNow() + milliseconds;
  globalThis.Date = new Proxy(Date, {
    construct(date, given, subclass) {
      const values = given.length ? given : [date.now()];
      return Reflect.construct(date, values, subclass);
    },
  });
}

/** From here on this process's `Date` runs from `TEST_START`, at normal speed. */
export function startTestTime() {
  if (shift !== undefined) return;
  shift = TEST_START - Date.now();
  shiftDate(shift);
}

/** JavaScript that gives a page or another process the same time as this one. */
export const sameTimeScript = () =>
  shift === undefined ? "" : `(${shiftDate})(${shift})`;

/** The same, as arguments to `node`. */
export const sameTimeFlags = () =>
  shift === undefined
    ? []
    : [
        "--import",
        `data:text/javascript,${encodeURIComponent(sameTimeScript())}`,
      ];
