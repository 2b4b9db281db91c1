import moment from "moment";
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from "react-native-health-connect";
import type { HealthStore } from "./healthStore";

export const healthStore: HealthStore = {
  name: "healthConnect",
  isAvailable: async () =>
    (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE &&
    initialize(),
  ask: () => requestPermission([{ accessType: "read", recordType: "Steps" }]),
  canRead: async () =>
    (await getGrantedPermissions()).some(
      ({ accessType, recordType }) =>
        accessType === "read" && recordType === "Steps",
    ),
  async totals(days) {
    const groups = await aggregateGroupByPeriod({
      recordType: "Steps",
      timeRangeFilter: {
        operator: "between",
        startTime: moment(days[0]).toISOString(),
        endTime: moment(days.at(-1)).add(1, "day").toISOString(),
      },
      timeRangeSlicer: { period: "DAYS", length: 1 },
    });
    // Each group starts at a local time with no zone, such as 2030-03-01T00:00.
    return groups.map(({ startTime, result }) => ({
      date: startTime.slice(0, 10),
      steps: result.COUNT_TOTAL,
    }));
  },
  openSettings: () => openHealthConnectSettings(),
};
