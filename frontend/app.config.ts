import type { ExpoConfig } from "expo/config";

// The development variant has its own name and ids, so it installs beside the store build.
const isDevelopment = process.env.APP_VARIANT === "development";
const applicationId = `com.conveniencestoregym.app${isDevelopment ? ".dev" : ""}`;

const config: ExpoConfig = {
  name: isDevelopment ? "Gym (Dev)" : "Convenience Store Gym",
  slug: "convenience-store-gym",
  scheme: isDevelopment ? "conveniencegym-dev" : "conveniencegym",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
  },
  android: { package: applicationId },
  web: { output: "single" },
  experiments: { baseUrl: "/app" },
  plugins: [
    ["expo-build-properties", { android: { minSdkVersion: 26 } }],
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    ["expo-localization", { supportedLocales: ["en", "ja"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your location is used to show the nearest gyms first.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    "expo-notifications",
    "@react-native-community/datetimepicker",
  ],
};

export default config;
