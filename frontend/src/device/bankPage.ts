import { dismissBrowser, openBrowserAsync } from "expo-web-browser";
import { Platform } from "react-native";

/** Opens the bank's 3-D Secure page over the app, and returns what closes it. Android leaves that to the member. */
export function openBankPage(url: string): () => void {
  let isOpen = true;
  const noteClosed = () => (isOpen = false);
  openBrowserAsync(url).then(noteClosed, noteClosed);
  return () => {
    if (isOpen && Platform.OS === "ios") void dismissBrowser();
  };
}
