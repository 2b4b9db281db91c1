import type { BluetoothTransport } from "./transport";

export const bluetooth: BluetoothTransport = {
  prepare: async () => "unavailable",
  scan: async () => undefined,
  listen: async () => undefined,
};
