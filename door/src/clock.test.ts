import { HOUR, MINUTE, SECOND } from "@gym/contract/platform/durations";
import { expect, test } from "vitest";
import { DoorClock } from "./clock";

const NOON = Date.parse("2027-01-13T12:00:00Z");

/** A door that has heard the server at noon, on a computer whose own clock is a year out. */
function atNoon() {
  const computer = { boot: "first", uptime: HOUR, wall: NOON + 9000 * HOUR };
  const read = () => ({ ...computer });
  const clock = new DoorClock(undefined, read);
  clock.hear(NOON, clock.now());
  return { computer, clock, restart: (saved) => new DoorClock(saved, read) };
}

test("it goes by the server's time, whatever the computer's clock is set to", () => {
  const { computer, clock, restart } = atNoon();
  const saved = clock.toSaved();
  computer.uptime += MINUTE;
  computer.wall += 500 * HOUR;
  expect([clock.now(), restart(saved).now()]).toEqual([
    NOON + MINUTE,
    NOON + MINUTE,
  ]);
});

test.each([
  ["kept its clock", 3 * HOUR, 3 * HOUR],
  ["lost its clock", -400_000 * HOUR, 0],
])("after a power cut, a computer that %s", (_, wallChange, passed) => {
  const { computer, clock, restart } = atNoon();
  const saved = clock.toSaved();
  Object.assign(computer, { boot: "second", uptime: 20 * SECOND });
  computer.wall += wallChange;
  expect(restart(saved).now()).toBe(NOON + passed);
});

test("a newer code moves it on, and neither an older one nor a slow answer moves it back", () => {
  const { computer, clock } = atNoon();
  clock.reach(NOON + HOUR);
  clock.reach(NOON);
  const askedAt = clock.now();
  computer.uptime += SECOND;
  clock.hear(askedAt + 1, askedAt);
  expect(clock.now()).toBe(NOON + HOUR + SECOND);
});

test("when it has drifted ahead it waits for the server, and when it was plain wrong it is set right", () => {
  const { computer, clock } = atNoon();
  clock.hear(NOON - 2 * SECOND, clock.now());
  expect(clock.now()).toBe(NOON);
  computer.uptime += 3 * SECOND;
  expect(clock.now()).toBe(NOON + SECOND);
  clock.hear(NOON - HOUR, clock.now());
  expect(clock.now()).toBe(NOON - HOUR);
});
