export interface DaySteps {
  date: string;
  steps: number;
}

/** The phone's own record of steps. Days are `YYYY-MM-DD` on its calendar. */
export interface HealthStore {
  name: "healthKit" | "healthConnect" | "browser";
  isAvailable(): Promise<boolean>;
  /** Shows the system's question, if the system still will. */
  ask(): Promise<unknown>;
  canRead(days: string[]): Promise<boolean>;
  /** The store's own total for each day, in which overlapping sources count once. A day may be left out. */
  totals(days: string[]): Promise<DaySteps[]>;
  openSettings: (() => void) | null;
}
