import { Linking } from "react-native";
import { reportError } from "./crashReports";

/** Opens the phone's dialler, on a number as people write it. */
export function dial(number: string): void {
  const digits = number.normalize("NFKC").replace(/[^\d+]/g, "");
  Linking.openURL(`tel:${digits}`).catch(reportError);
}
