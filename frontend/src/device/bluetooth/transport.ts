/** A characteristic of a service, each by its 16-bit number in hex. */
export interface Channel {
  service: string;
  characteristic: string;
}

export interface NearbyDevice {
  id: string;
  name: string | null;
}

export type RadioState = "ready" | "off" | "denied" | "unavailable";

export interface BluetoothTransport {
  /** Asks for permission if it must. */
  prepare(): Promise<RadioState>;
  /** Reports the devices that offer any of `services`, until `signal` aborts. */
  scan(
    services: string[],
    onFound: (device: NearbyDevice) => void,
    signal: AbortSignal,
  ): Promise<void>;
  /** Passes on what a device sends on those of `channels` that it has, until it disconnects or `signal` aborts. */
  listen(
    deviceId: string,
    channels: Channel[],
    onPacket: (channel: Channel, bytes: Uint8Array) => void,
    signal: AbortSignal,
  ): Promise<void>;
}
