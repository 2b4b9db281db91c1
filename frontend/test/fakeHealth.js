import moment from "moment";

/** What the phone's health store holds: its own total for each day, and the member's answer when asked. */
export const health = {};

export function reset() {
  Object.assign(health, {
    isAvailable: false,
    isGranted: false,
    willGrant: false,
    totals: {},
  });
}

const ask = () => void (health.isGranted = health.willGrant);

/** react-native-health's native module. A refusal looks like an empty store, and an empty day is an error. */
export const healthKit = {
  isAvailable: (done) => done(null, health.isAvailable),
  initHealthKit(_permissions, done) {
    ask();
    done(null, true);
  },
  getStepCount({ date }, done) {
    const value = health.totals[moment(date).format("YYYY-MM-DD")];
    if (health.isGranted && value) done(null, { value });
    else done({ message: "No data" });
  },
};

const granted = async () =>
  health.isGranted ? [{ accessType: "read", recordType: "Steps" }] : [];

/** react-native-health-connect. Reading without access throws. */
export const healthConnect = {
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getSdkStatus: async () => (health.isAvailable ? 3 : 1),
  initialize: async () => true,
  getGrantedPermissions: granted,
  requestPermission() {
    ask();
    return granted();
  },
  openHealthConnectSettings: jest.fn(),
  async aggregateGroupByPeriod({ timeRangeFilter: { startTime, endTime } }) {
    if (!health.isGranted) throw new Error("SecurityException");
    return Object.entries(health.totals)
      .filter(([day]) => moment(day).isBetween(startTime, endTime, null, "[)"))
      .map(([day, COUNT_TOTAL]) => ({
        startTime: `${day}T00:00`,
        result: { COUNT_TOTAL },
      }));
  },
};
