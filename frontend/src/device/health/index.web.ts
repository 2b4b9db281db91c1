import type { HealthStore } from "./healthStore";

export const healthStore: HealthStore = {
  name: "browser",
  isAvailable: async () => false,
  ask: async () => undefined,
  canRead: async () => false,
  totals: async () => [],
  openSettings: null,
};
