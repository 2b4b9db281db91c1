import { PermissionsAndroid, Platform } from "react-native";
import { bluetooth } from ".";
import { CHANNELS, readScale } from "./readings";

const full = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`;
const mockManager = {
  stopDeviceScan: jest.fn(async () => {}),
  cancelDeviceConnection: jest.fn(() =>
    Promise.reject(new Error("Not connected")),
  ),
};
jest.mock("react-native-ble-plx", () => ({
  fullUUID: jest.requireActual("react-native-ble-plx/src/Utils").fullUUID,
  BleManager: jest.fn(() => mockManager),
}));

const answer = (result) =>
  jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockResolvedValue({ scan: result });

test.each([
  ["PoweredOn", "ready"],
  ["PoweredOff", "off"],
  ["Unauthorized", "denied"],
  ["Unsupported", "unavailable"],
])(
  "a radio that is first Unknown and then %s is %s",
  async (state, expected) => {
    answer("granted");
    mockManager.onStateChange = (listener) => {
      setTimeout(() => ["Unknown", state].forEach((next) => listener(next)));
      return { remove() {} };
    };
    expect(await bluetooth.prepare()).toBe(expected);
  },
);

if (Platform.OS === "android")
  test("a refused permission is reported", async () => {
    answer("never_ask_again");
    expect(await bluetooth.prepare()).toBe("denied");
  });

test("a scan asks for the scale's services, and stops when told to", async () => {
  const control = new AbortController();
  const found = [];
  mockManager.startDeviceScan = jest.fn(async (_uuids, _options, listener) =>
    listener(null, { id: "a", name: null, localName: "Scale" }),
  );
  const services = CHANNELS.scale.map(({ service }) => service);
  const scanning = bluetooth.scan(
    services,
    (device) => found.push(device),
    control.signal,
  );
  control.abort();
  await scanning;
  expect(found).toEqual([{ id: "a", name: "Scale" }]);
  expect(mockManager.startDeviceScan.mock.calls[0][0]).toEqual([
    full("181d"),
    full("181b"),
  ]);
  expect(mockManager.stopDeviceScan).toHaveBeenCalled();
});

test("a scale with only one of the two services is read, and let go of", async () => {
  const remove = jest.fn();
  mockManager.connectToDevice = async () => ({
    discoverAllServicesAndCharacteristics: async () => {},
    onDisconnected(listener) {
      setTimeout(listener);
      return { remove };
    },
    monitorCharacteristicForService(_service, characteristic, listener) {
      if (characteristic === full("2a9d")) listener(null, { value: "AZg6" });
      else listener(new Error("Service not found"), null);
      return { remove };
    },
  });
  const { signal } = new AbortController();
  expect(
    await readScale({ transport: bluetooth, deviceId: "a", signal }, () => 1),
  ).toEqual([{ takenAt: 1, weightKg: 68.039, bodyFatPct: null }]);
  expect(remove).toHaveBeenCalledTimes(3);
  expect(mockManager.cancelDeviceConnection).toHaveBeenCalledWith("a");
});
