const mockRecorded = [];
const mockExtra = { hasCrashlytics: true };
const mockUncaught = jest.fn();
jest.mock("expo-constants", () => ({
  __esModule: true,
  default: { expoConfig: { extra: mockExtra } },
}));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: () => global.ErrorUtils.setGlobalHandler(mockUncaught),
  recordError: (_crashlytics, error) => mockRecorded.push(error),
}));

function launch(hasCrashlytics) {
  jest.resetModules();
  mockRecorded.length = 0;
  mockExtra.hasCrashlytics = hasCrashlytics;
  const reports = require("./crashReports");
  reports.startCrashReports();
  return reports;
}

beforeEach(() => {
  let handler;
  global.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (next) => (handler = next),
  };
  jest.replaceProperty(global, "__DEV__", false);
  jest.replaceProperty(process, "env", {
    ...process.env,
    EXPO_PUBLIC_API_URL: "https://gym.example",
  });
});
afterEach(() => jest.restoreAllMocks());

const PERSONAL =
  'No "Demo Member" デモ at a@gym.example, 090-1234-5678, 68.4 or 0b6f4c1e-8d2a-4f3b-9c7d-5e1a2b3c4d5e';

test("errors are reported, caught or not, with nothing personal in them", () => {
  launch(true).reportError(new TypeError(PERSONAL));
  ErrorUtils.getGlobalHandler()(new TypeError(PERSONAL), true);
  for (const error of [mockRecorded[0], mockUncaught.mock.calls[0][0]]) {
    expect(String(error)).toBe("TypeError: No _ _ at _ _, _ or _");
    expect(error.stack).toContain("crashReports.test");
    expect(error.stack).not.toContain("Demo Member");
  }
});

test("a network failure is reported once, without ids, and a refusal never", async () => {
  launch(true);
  const { fakeServer, refusal, TIMEOUT } = require("@test/fakeServer");
  const { httpClient } = require("@/api/httpClient");
  const gym = "/locations/0b6f4c1e-8d2a-4f3b-9c7d-5e1a2b3c4d5e";
  fakeServer({
    [`GET ${gym}`]: TIMEOUT,
    "GET /me": refusal(404, "not_found"),
    "GET /config": refusal(500, "server_fault"),
  });
  for (const path of [gym, gym, "/me", "/config", "/locations?q=home"])
    await httpClient.get(path).catch(() => {});
  expect(mockRecorded.map(({ message }) => message)).toEqual([
    "GET /locations/_: timeout",
    "GET /config: 500",
    "GET /locations: offline",
  ]);
});

test("without Firebase's config files nothing is reported", () => {
  const reports = launch(false);
  reports.reportError(new Error("Lost"));
  reports.reportNetworkFailure("GET /me", "offline");
  expect(mockRecorded).toEqual([]);
  expect(ErrorUtils.getGlobalHandler()).toBeUndefined();
});
