import { printAsync } from "expo-print";
import { Platform } from "react-native";

/** Opens the system's print dialog, which can also save the page as a PDF. */
export const printPage = (html: string): Promise<void> =>
  printAsync({ html }).catch((error: { code?: string }) => {
    // iOS reports closing the dialog as a failure.
    if (Platform.OS !== "ios" || error.code !== "ERR_PRINT_INCOMPLETE")
      throw error;
  });
