import moment from "moment";
import { NativeModules } from "react-native";
import type { AppleHealthKit, HealthPermission } from "react-native-health";
import { openSystemSettings } from "../systemSettings";
import type { DaySteps, HealthStore } from "./healthStore";

// The package's own export copies the native module, and so has no methods on the New Architecture.
const native = () => NativeModules.AppleHealthKit as AppleHealthKit;

const STEP_COUNT = "StepCount" as HealthPermission;

const answerOf = <Value>(
  call: (done: (error: unknown, value: Value) => void) => void,
) =>
  new Promise<Value>((resolve, reject) =>
    call((error, value) => (error ? reject(error) : resolve(value))),
  );

/** An empty day comes back as an error unless the phone is in English, and so does any day while it is locked. */
function totalOf(date: string): Promise<DaySteps[]> {
  const noon = moment(date).hour(12).toISOString();
  return answerOf<{ value: number }>((done) =>
    native().getStepCount({ date: noon }, done),
  ).then(
    ({ value }) => [{ date, steps: Math.round(value) }],
    () => [],
  );
}

/** iOS. The other platforms have files of their own. */
export const healthStore: HealthStore = {
  name: "healthKit",
  isAvailable: () => answerOf<boolean>((done) => native().isAvailable(done)),
  ask: () =>
    answerOf((done) =>
      native().initHealthKit(
        { permissions: { read: [STEP_COUNT], write: [] } },
        done,
      ),
    ),
  // HealthKit never says that reading was refused: it just looks empty.
  async canRead(days) {
    for (const date of [...days].reverse()) {
      const [day] = await totalOf(date);
      if (day && day.steps > 0) return true;
    }
    return false;
  },
  totals: async (days) => (await Promise.all(days.map(totalOf))).flat(),
  openSettings: openSystemSettings,
};
