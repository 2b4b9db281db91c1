import { openBrowserAsync } from "expo-web-browser";
import { Linking, Platform } from "react-native";
import { reportError } from "./crashReports";

interface Place {
  name: string;
  lat: number;
  lng: number;
}

/** Shows a web page over the app. */
export function openPage(url: string) {
  openBrowserAsync(url).catch(reportError);
}

/** Hands a position to the phone's own maps. */
export function openInMaps({ name, lat, lng }: Place) {
  // Android reads the label up to the first closing bracket.
  const label = encodeURIComponent(name.replace(/[()]/g, " "));
  Linking.openURL(
    Platform.OS === "ios"
      ? `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`
      : `geo:0,0?q=${lat},${lng}(${label})`,
  ).catch(reportError);
}
