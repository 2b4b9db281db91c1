import AsyncStorage from "@react-native-async-storage/async-storage";
import { startTestTime } from "../../backend/test/testTime";

startTestTime();

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock("expo-linking", () => ({
  createURL: () => "conveniencegym://",
  getInitialURL: async () => null,
}));
jest.mock("expo-glass-effect", () => ({ isLiquidGlassAvailable: () => false }));
jest.mock("expo-font", () => ({
  isLoaded: () => true,
  loadAsync: async () => {},
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "Wheels",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-video", () => {
  const player = {
    play() {},
    pause() {},
    addListener: () => ({ remove() {} }),
  };
  return { VideoView: "VideoView", useVideoPlayer: () => player };
});
jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: "done" })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-ble-plx", () => ({}));
jest.mock(
  "react-native-health-connect",
  () => require("./fakeHealth").healthConnect,
);
require("react-native").NativeModules.AppleHealthKit =
  require("./fakeHealth").healthKit;
jest.mock("expo-notifications", () => require("./fakeNotifications"));
jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    items,
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
  };
});

// Tests press faster than a thumb, and all in one place.
jest.mock("../src/device/secondTap", () => ({ isSecondTap: () => false }));

// Waits end when their condition holds. The limit only stops a hung test, however slow the machine.
require("@testing-library/react-native").configure({
  asyncUtilTimeout: 50_000,
});

// The query cache's day-long timers must not keep Jest alive.
const startTimer = global.setTimeout;
global.setTimeout = (action, delay, ...rest) => {
  const timer = startTimer(action, delay, ...rest);
  if (delay > 60_000) timer.unref();
  return timer;
};

beforeEach(async () => {
  await AsyncStorage.clear();
  require("expo-secure-store").items.clear();
  require("./fakeNotifications").reset();
  require("./fakeHealth").reset();
});
