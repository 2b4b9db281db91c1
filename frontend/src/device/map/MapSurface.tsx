import Constants from "expo-constants";
import { Platform } from "react-native";
import { OutlineMap } from "./OutlineMap";
import { StreetMap } from "./StreetMap";

// Google's map crashes the app when it has no key. Apple's needs none.
export const MapSurface =
  Platform.OS === "ios" || Constants.expoConfig?.extra?.hasGoogleMapsKey
    ? StreetMap
    : OutlineMap;
