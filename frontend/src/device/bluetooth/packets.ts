import moment from "moment";

/** What one packet says about a weighing. */
export interface ScalePacket {
  weightKg?: number;
  bodyFatPct?: number;
  /** By the scale's own clock, in milliseconds since 1970. */
  takenAt?: number;
  /** Its number for the person, on a scale that several share. */
  user?: number;
}

const FAILED = 0xffff;
const KG_PER_POUND = 0.45359237;

/** Reads little-endian fields in turn. A packet that ends too soon throws a RangeError. */
function fieldsOf(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = 0;
  return function next(length: number): number {
    let value = 0;
    for (let place = 0; place < length; place++)
      value += view.getUint8(offset++) * 256 ** place;
    return value;
  };
}
type Next = ReturnType<typeof fieldsOf>;

const has = (flags: number, bit: number) => (flags & (1 << bit)) !== 0;

function readWeight(next: Next, isImperial: boolean) {
  const units = next(2);
  if (units === FAILED) return undefined;
  const kg = isImperial ? units * 0.01 * KG_PER_POUND : units * 0.005;
  return Math.round(kg * 1000) / 1000;
}

/** A scale that does not know the date sends zeros, which are no valid day. */
function readTime(next: Next) {
  const time = moment([
    next(2),
    next(1) - 1,
    next(1),
    next(1),
    next(1),
    next(1),
  ]);
  return time.isValid() ? time.valueOf() : undefined;
}

/** Weight Measurement, 0x2A9D. */
export function readWeightPacket(bytes: Uint8Array): ScalePacket {
  const next = fieldsOf(bytes);
  const flags = next(1);
  const weightKg = readWeight(next, has(flags, 0));
  const takenAt = has(flags, 1) ? readTime(next) : undefined;
  return { weightKg, takenAt, user: has(flags, 2) ? next(1) : undefined };
}

/** Body Composition Measurement, 0x2A9C. */
export function readCompositionPacket(bytes: Uint8Array): ScalePacket {
  const next = fieldsOf(bytes);
  const flags = next(2);
  const fat = next(2);
  const takenAt = has(flags, 1) ? readTime(next) : undefined;
  const user = has(flags, 2) ? next(1) : undefined;
  // Seven figures, from basal metabolism to impedance, may come before the weight.
  for (let bit = 3; bit <= 9; bit++) if (has(flags, bit)) next(2);
  return {
    takenAt,
    user,
    bodyFatPct: fat === FAILED ? undefined : fat / 10,
    weightKg: has(flags, 10) ? readWeight(next, has(flags, 0)) : undefined,
  };
}

const SUMMARY_HEAD_BYTES = 14;
const SUMMARY_FIELD_BYTES = 3;
/** Walking, brisk and stair steps; then distance and time worn. */
const SUMMARY_BITS = [0, 1, 2, 3, 4];
const STEP_BITS = [0, 1, 2];

/**
 * Step Counter Activity Summary Data, 0x2B40. This layout has not been checked against a watch,
 * so a packet of any other length throws instead of being guessed at.
 */
export function readStepPacket(bytes: Uint8Array): number {
  const next = fieldsOf(bytes.subarray(SUMMARY_HEAD_BYTES));
  const present = SUMMARY_BITS.filter((bit) => has(bytes[1] ?? 0, bit));
  if (
    bytes.length !==
    SUMMARY_HEAD_BYTES + present.length * SUMMARY_FIELD_BYTES
  )
    throw new RangeError("Not a step summary");
  return present
    .filter((bit) => STEP_BITS.includes(bit))
    .reduce((steps) => steps + next(SUMMARY_FIELD_BYTES), 0);
}
