import {
  readCompositionPacket,
  readStepPacket,
  readWeightPacket,
} from "./packets";
import { readScale, readWatch, weighingsOf } from "./readings";

const bytes = (hex) =>
  Uint8Array.from(hex.split(" "), (pair) => parseInt(pair, 16));
const HALF_PAST_SEVEN = new Date(2027, 0, 6, 7, 30).getTime();
const NOW = HALF_PAST_SEVEN + 20_000;
const COMPOSITION = "02 06 df 00 eb 07 01 06 07 1e 00 03 14 84 35";
const STEP_HEAD = "01 00 01 00 00 00 00 00 01 00 00 00";

/** A device that sends these packets and then disconnects, or stays connected. */
const replaying = (packets, { stays = false } = {}) => ({
  deviceId: "device",
  signal: new AbortController().signal,
  transport: {
    async listen(_id, channels, onPacket, signal) {
      for (const [characteristic, hex] of packets)
        onPacket(
          channels.find((channel) => channel.characteristic === characteristic),
          bytes(hex),
        );
      if (stays)
        await new Promise((resolve) =>
          signal.addEventListener("abort", resolve),
        );
    },
  },
});

test("weights are read in kilograms and in pounds, and a failed one is none", () => {
  expect(readWeightPacket(bytes("00 84 35")).weightKg).toBe(68.5);
  expect(readWeightPacket(bytes("01 98 3a")).weightKg).toBe(68.039);
  expect(readWeightPacket(bytes("00 ff ff")).weightKg).toBeUndefined();
  expect(
    readWeightPacket(bytes("02 84 35 00 00 00 00 00 00 00")).takenAt,
  ).toBeUndefined();
});

test("body composition is read past its optional fields", () => {
  expect(readCompositionPacket(bytes(COMPOSITION))).toEqual({
    bodyFatPct: 22.3,
    weightKg: 68.5,
    takenAt: HALF_PAST_SEVEN,
  });
  expect(readCompositionPacket(bytes("0c 04 ff ff 01 10 18 84 35"))).toEqual({
    weightKg: 68.5,
    user: 1,
  });
});

test("the packets of one weighing become one reading, whatever is garbled between them", async () => {
  const scale = replaying([
    ["2a9d", "00 84 35"],
    ["2a9d", "00 84"],
    ["2a9d", "00 ff ff"],
    ["2a9c", "00 00 df 00"],
  ]);
  expect(await readScale(scale, () => NOW)).toEqual([
    { takenAt: NOW, weightKg: 68.5, bodyFatPct: 22.3 },
  ]);
});

test("stored weighings keep their own times, and impossible figures are dropped", () => {
  const yesterday = NOW - 86_400_000;
  const packets = [
    { weightKg: 70, takenAt: 0 },
    { weightKg: 69, takenAt: yesterday },
    { weightKg: 4, takenAt: NOW - 600_000 },
    { weightKg: 68, takenAt: NOW },
    { bodyFatPct: 22, takenAt: yesterday },
    { bodyFatPct: 0, takenAt: NOW },
  ];
  expect(weighingsOf(packets, NOW)).toEqual([
    { takenAt: yesterday, weightKg: 69, bodyFatPct: 22 },
    { takenAt: NOW, weightKg: 68, bodyFatPct: null },
  ]);
  expect(weighingsOf([packets[0]], NOW)).toMatchObject([{ takenAt: NOW }]);
});

test("a device that stays connected is left once it falls silent", async () => {
  jest.useFakeTimers();
  const weighed = readScale(
    replaying([["2a9c", COMPOSITION]], { stays: true }),
    () => NOW,
  );
  const silent = readWatch(replaying([], { stays: true }));
  await jest.advanceTimersByTimeAsync(60_000);
  jest.useRealTimers();
  expect(await weighed).toHaveLength(1);
  expect(await silent).toBeNull();
});

test("a watch's kinds of steps are added, and another layout is refused", async () => {
  const summary = `03 0b ${STEP_HEAD} 88 13 00 c8 00 00 10 27 00`;
  expect(await readWatch(replaying([["2b40", summary]]))).toBe(5200);
  expect(() => readStepPacket(bytes("01 00 64 00 00"))).toThrow();
});

test("a shared scale gives only the weighings of whoever stands on it, or of the user that it knew them as", () => {
  const hoursAgo = (hours) => NOW - hours * 3_600_000;
  const stored = [
    { user: 1, weightKg: 68, takenAt: hoursAgo(30) },
    { user: 2, weightKg: 52, takenAt: hoursAgo(20) },
  ];
  const weights = (packets, known) =>
    weighingsOf(packets, NOW, known).map(({ weightKg }) => weightKg);
  expect(weights([...stored, { user: 1, weightKg: 67, takenAt: NOW }])).toEqual(
    [68, 67],
  );
  expect(weights(stored, 1)).toEqual([68]);
  expect(weights(stored)).toEqual([]);
});

test("a scale with no clock does not lend a stored weighing's body fat to today's", () => {
  expect(
    weighingsOf([{ weightKg: 52 }, { bodyFatPct: 30 }, { weightKg: 68 }], NOW),
  ).toEqual([{ takenAt: NOW, weightKg: 68, bodyFatPct: null }]);
});
