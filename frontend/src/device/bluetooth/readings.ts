import {
  bodyFatPct,
  DUPLICATE_WITHIN,
  weightKg,
} from "@gym/contract/habits/body/bodyMetric";
import { stepCount } from "@gym/contract/habits/body/steps";
import { DAY, MINUTE, SECOND } from "@gym/contract/platform/durations";
import {
  readCompositionPacket,
  readStepPacket,
  readWeightPacket,
  type ScalePacket,
} from "./packets";
import type { BluetoothTransport, Channel } from "./transport";

export type DeviceKind = "scale" | "watch";

interface ReadChannel<Packet> extends Channel {
  read(bytes: Uint8Array): Packet;
}

export const CHANNELS = {
  scale: [
    { service: "181d", characteristic: "2a9d", read: readWeightPacket },
    { service: "181b", characteristic: "2a9c", read: readCompositionPacket },
  ],
  watch: [{ service: "183e", characteristic: "2b40", read: readStepPacket }],
};

const WAIT_FOR_FIRST = MINUTE;
/** Body fat follows the weight by several seconds. */
const WAIT_FOR_MORE = 15 * SECOND;
/** An unset clock counts from a factory date, which is rarely this recent. */
const OLDEST_BELIEVED = 60 * DAY;
const LIVE_WITHIN = 5 * MINUTE;
const SETTLING_KG = 1;
/** The user number of someone whom the scale does not know. */
const GUEST = 0xff;

export interface Connection {
  transport: BluetoothTransport;
  deviceId: string;
  signal: AbortSignal;
}

/** What a device sends until it disconnects or falls silent, or `signal` aborts. */
async function collect<Packet>(
  { transport, deviceId, signal }: Connection,
  channels: ReadChannel<Packet>[],
): Promise<Packet[]> {
  const packets: Packet[] = [];
  const listening = new AbortController();
  const stop = () => listening.abort();
  let timer = setTimeout(stop, WAIT_FOR_FIRST);
  signal.addEventListener("abort", stop);

  function receive(from: Channel, bytes: Uint8Array) {
    const channel = channels.find((known) => known === from);
    try {
      if (channel) packets.push(channel.read(bytes));
    } catch {
      // A packet that cannot be read is no reading.
      return;
    }
    clearTimeout(timer);
    timer = setTimeout(stop, WAIT_FOR_MORE);
  }
  await transport
    .listen(deviceId, channels, receive, listening.signal)
    .finally(() => clearTimeout(timer));
  return packets;
}

export interface Weighing {
  takenAt: number;
  weightKg: number;
  bodyFatPct: number | null;
  user?: number;
}

const isWithin = (most: number, a?: number, b?: number) =>
  a === undefined || b === undefined || Math.abs(a - b) <= most;

const isSameWeighing = (a: ScalePacket, b: ScalePacket) =>
  isWithin(0, a.user, b.user) &&
  isWithin(DUPLICATE_WITHIN, a.takenAt, b.takenAt) &&
  // A scale with no clock tells its stored weighings apart by nothing else.
  isWithin(SETTLING_KG, a.weightKg, b.weightKg);

/** Joins the packets of each weighing, or the server would drop its body fat as a duplicate. */
function joined(packets: ScalePacket[]): ScalePacket[] {
  const merged: ScalePacket[] = [];
  for (const packet of packets) {
    const earlier = merged.findLast((other) => isSameWeighing(other, packet));
    if (!earlier) {
      merged.push({ ...packet });
      continue;
    }
    earlier.takenAt ??= packet.takenAt;
    earlier.user ??= packet.user;
    earlier.weightKg = packet.weightKg ?? earlier.weightKg;
    earlier.bodyFatPct = packet.bodyFatPct ?? earlier.bodyFatPct;
  }
  return merged;
}

/**
 * The member's weighings among those that a scale sent, stored ones included. The member is whoever has
 * just stood on it, or else `knownUser`, the number that it gave them before.
 */
export function weighingsOf(
  packets: ScalePacket[],
  now: number,
  knownUser?: number,
): Weighing[] {
  const all = joined(packets).flatMap(
    ({ takenAt, user, ...figures }, index, { length }) => {
      const weight = weightKg.safeParse(figures.weightKg);
      const isBelieved =
        takenAt !== undefined &&
        takenAt <= now &&
        takenAt > now - OLDEST_BELIEVED;
      // Only the last weighing can be taken to have happened now, when the scale's clock is wrong.
      if (!weight.success || (!isBelieved && index < length - 1)) return [];
      return {
        takenAt: isBelieved ? takenAt : now,
        weightKg: weight.data,
        bodyFatPct: bodyFatPct.safeParse(figures.bodyFatPct).data ?? null,
        user,
      };
    },
  );
  const live = all.findLast(({ takenAt }) => now - takenAt <= LIVE_WITHIN);
  const own = live?.user === GUEST ? knownUser : (live?.user ?? knownUser);
  return all
    .filter((one) => one === live || one.user === undefined || one.user === own)
    .map((one) => ({ ...one, user: one.user === undefined ? undefined : own }));
}

export const readScale = async (
  connection: Connection,
  now: () => number,
  knownUser?: number,
) => weighingsOf(await collect(connection, CHANNELS.scale), now(), knownUser);

/** The watch's last summary is taken as today's total. Null when it gave none. */
export async function readWatch(connection: Connection) {
  const last = (await collect(connection, CHANNELS.watch)).at(-1);
  return stepCount.safeParse(last).data || null;
}
