import { toByteArray } from "base64-js";
import { PermissionsAndroid, Platform } from "react-native";
import { BleManager, fullUUID, type State } from "react-native-ble-plx";
import type { BluetoothTransport, RadioState } from "./transport";

const ANDROID_12 = 31;

/** The other two states, Unknown and Resetting, pass. */
const RADIO_STATES: Partial<Record<`${State}`, RadioState>> = {
  PoweredOn: "ready",
  PoweredOff: "off",
  Unauthorized: "denied",
  Unsupported: "unavailable",
};

// Made on first use, because making it is what asks for permission on iOS.
let made: BleManager | undefined;
const manager = () => (made ??= new BleManager());

async function isPermitted(): Promise<boolean> {
  if (Platform.OS !== "android") return true;
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const answers = await PermissionsAndroid.requestMultiple(
    Platform.Version >= ANDROID_12
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION],
  );
  return Object.values(answers).every((answer) => answer === RESULTS.GRANTED);
}

const settledState = () =>
  new Promise<RadioState>((resolve) => {
    const watch = manager().onStateChange((state) => {
      const settled = RADIO_STATES[state];
      if (!settled) return;
      watch.remove();
      resolve(settled);
    }, true);
  });

const aborted = (signal: AbortSignal) =>
  new Promise<void>((resolve) => {
    if (signal.aborted) resolve();
    signal.addEventListener("abort", () => resolve());
  });

export const bluetooth: BluetoothTransport = {
  prepare: async () => ((await isPermitted()) ? settledState() : "denied"),

  async scan(services, onFound, signal) {
    const failed = new Promise<void>((_, reject) => {
      manager()
        .startDeviceScan(services.map(fullUUID), null, (error, device) => {
          if (error) reject(error);
          else if (device)
            onFound({ id: device.id, name: device.name ?? device.localName });
        })
        .catch(reject);
    });
    await Promise.race([failed, aborted(signal)]).finally(() =>
      manager().stopDeviceScan(),
    );
  },

  async listen(deviceId, channels, onPacket, signal) {
    const watches: { remove(): void }[] = [];
    async function receive() {
      // A scale's radio wakes only when it is stood on, so the connection has to wait for it.
      const device = await manager().connectToDevice(deviceId, {
        autoConnect: true,
      });
      await device.discoverAllServicesAndCharacteristics();
      if (signal.aborted) return;
      await new Promise<void>((resolve) => {
        watches.push(device.onDisconnected(() => resolve()));
        for (const channel of channels) {
          const watch = device.monitorCharacteristicForService(
            fullUUID(channel.service),
            fullUUID(channel.characteristic),
            // An error here means that the device lacks this channel, or has gone.
            (_error, received) => {
              if (received?.value)
                onPacket(channel, toByteArray(received.value));
            },
          );
          watches.push(watch);
        }
      });
    }
    try {
      await Promise.race([receive(), aborted(signal)]);
    } finally {
      for (const watch of watches) watch.remove();
      // It rejects when the device has already disconnected.
      await manager()
        .cancelDeviceConnection(deviceId)
        .catch(() => undefined);
    }
  },
};
