import Constants from "expo-constants";
import { scrub, scrubbedError } from "./scrub";

type Library = typeof import("@react-native-firebase/crashlytics");

let record: ((error: Error) => void) | undefined;
const reportedFailures = new Set<string>();

/** Does nothing in a build without Firebase's config files, where its native code is not linked. */
export function startCrashReports() {
  if (!Constants.expoConfig?.extra?.hasCrashlytics) return;
  const { getCrashlytics, recordError } =
    require("@react-native-firebase/crashlytics") as Library;
  // This installs the library's handler for uncaught errors, which ours then stands in front of.
  const crashlytics = getCrashlytics();
  const handleUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaught(__DEV__ ? error : scrubbedError(error), isFatal),
  );
  record = (error) => recordError(crashlytics, error);
}

export function reportError(error: unknown) {
  if (__DEV__) console.error(error);
  record?.(scrubbedError(error));
}

/** Each kind is reported once a launch, since Crashlytics keeps only the last eight reports of a session. */
export function reportNetworkFailure(request: string, cause: string) {
  const message = `${scrub(request.replace(/\?.*/, ""))}: ${cause}`;
  if (reportedFailures.has(message)) return;
  reportedFailures.add(message);
  record?.(Object.assign(new Error(message), { name: "NetworkFailure" }));
}
