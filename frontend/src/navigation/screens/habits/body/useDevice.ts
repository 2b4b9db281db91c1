import { SECOND } from "@gym/contract/platform/durations";
import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";
import { logSteps, readingLog } from "@/api/bodyService";
import { serverNow } from "@/api/serverClock";
import { bluetooth } from "@/device/bluetooth";
import {
  CHANNELS,
  readScale,
  readWatch,
  type Connection,
  type DeviceKind,
} from "@/device/bluetooth/readings";
import type { NearbyDevice, RadioState } from "@/device/bluetooth/transport";
import { haptics } from "@/device/haptics";
import { useI18n } from "@/i18n";
import { describeReading, describeSteps } from "@/i18n/describeBody";
import { store } from "@/store/store";
import { dayOf } from "@/utils/dates";
import { scaleUsers } from "./pairedDevices";

const SEARCH_FOR = 20 * SECOND;

type Problem =
  Exclude<RadioState, "ready"> | "noneFound" | "noReading" | "failed";

interface Status {
  isBusy?: boolean;
  problem?: Problem;
  /** The figures just logged. */
  saved?: string;
}

const memberNow = () => store.getState().session.memberId;

/** Finding a scale or a watch, and logging what it measures. Leaving the screen stops the radio. */
export function useDevice(kind: DeviceKind) {
  const i18n = useI18n();
  const [status, setStatus] = useState<Status>({});
  const [nearby, setNearby] = useState<NearbyDevice[]>([]);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function run(task: (control: AbortController) => Promise<Status>) {
    running.current?.abort();
    const control = (running.current = new AbortController());
    setStatus({ isBusy: true });
    const outcome = await bluetooth
      .prepare()
      .then((radio): Promise<Status> | Status => {
        if (radio !== "ready") return { problem: radio };
        return control.signal.aborted ? {} : task(control);
      })
      .catch((): Status => ({ problem: "failed" }));
    if (running.current === control) setStatus(outcome);
  }

  const search = () =>
    run(async (control) => {
      const found = new Map<string, NearbyDevice>();
      setNearby([]);
      const timer = setTimeout(() => control.abort(), SEARCH_FOR);
      await bluetooth
        .scan(
          CHANNELS[kind].map(({ service }) => service),
          (device) => setNearby([...found.set(device.id, device).values()]),
          control.signal,
        )
        .finally(() => clearTimeout(timer));
      return found.size > 0 ? {} : { problem: "noneFound" };
    });

  // What arrived before the member left the screen is still logged: a scale sends it only once.
  async function logScale(connection: Connection, memberId: unknown) {
    const { deviceId } = connection;
    const weighings = await readScale(
      connection,
      serverNow,
      scaleUsers.get()[deviceId],
    );
    if (memberNow() !== memberId) return undefined;
    for (const { takenAt, user: _, ...figures } of weighings)
      await readingLog.create({
        ...figures,
        id: randomUUID(),
        takenAt: new Date(takenAt).toISOString(),
        date: dayOf(takenAt),
        source: "scale",
      });
    const last = weighings.at(-1);
    const user = last?.user;
    if (user !== undefined)
      await scaleUsers.update((users) => ({ ...users, [deviceId]: user }));
    return last && describeReading(last, i18n);
  }

  async function logWatch(connection: Connection, memberId: unknown) {
    const steps = await readWatch(connection);
    if (steps === null || memberNow() !== memberId) return undefined;
    await logSteps({ date: dayOf(serverNow()), steps, source: "watch" });
    return describeSteps(steps, i18n);
  }

  const read = (deviceId: string) =>
    run(async ({ signal }) => {
      const log = kind === "scale" ? logScale : logWatch;
      const connection = { transport: bluetooth, deviceId, signal };
      const saved = await log(connection, memberNow());
      if (!saved) return signal.aborted ? {} : { problem: "noReading" };
      haptics.success();
      return { saved };
    });

  const stop = () => running.current?.abort();
  return { ...status, nearby, search, read, stop };
}
