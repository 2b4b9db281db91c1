import type { DeviceKind } from "@/device/bluetooth/readings";
import type { NearbyDevice } from "@/device/bluetooth/transport";
import { savedValue } from "@/store/savedValue";

export const pairedDevices = savedValue<
  Partial<Record<DeviceKind, NearbyDevice>>
>({ key: "pairedDevices", version: 1, initial: {}, scope: "member" });

/** The member's user number on each shared scale, by the scale's id. */
export const scaleUsers = savedValue<Record<string, number>>({
  key: "scaleUsers",
  version: 1,
  initial: {},
  scope: "member",
});
