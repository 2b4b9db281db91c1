import type { ExpoConfig } from "expo/config";
import firebase from "./firebaseFiles";

// The development variant has its own name and ids, so it installs beside the store build.
const isDevelopment = process.env.APP_VARIANT === "development";
const applicationId = `com.conveniencestoregym.app${isDevelopment ? ".dev" : ""}`;
// Without one, Android draws the map as the web does.
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

// Firebase's pods must be frameworks, and static ones work only without Swift Package Manager.
const FIREBASE_LINKING = {
  useFrameworks: "static",
  forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"],
};
const FIREBASE_PLUGINS: NonNullable<ExpoConfig["plugins"]> = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
];

const config: ExpoConfig = {
  name: isDevelopment ? "Gym (Dev)" : "Convenience Store Gym",
  slug: "convenience-store-gym",
  scheme: isDevelopment ? "conveniencegym-dev" : "conveniencegym",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: applicationId,
    googleServicesFile: firebase.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    permissions: ["android.permission.health.READ_STEPS"],
    googleServicesFile: firebase.android,
    adaptiveIcon: {
      foregroundImage: "./assets/mark-white-inset.png",
      monochromeImage: "./assets/mark-white-inset.png",
      backgroundColor: "#000000",
    },
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  extra: {
    hasCrashlytics: firebase.hasCrashlytics,
    hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey),
  },
  experiments: { baseUrl: "/app" },
  plugins: [
    [
      "expo-build-properties",
      {
        android: { minSdkVersion: 26 },
        ios: firebase.hasCrashlytics ? FIREBASE_LINKING : {},
      },
    ],
    ...(firebase.hasCrashlytics ? FIREBASE_PLUGINS : []),
    "expo-video",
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
    ["react-native-maps", { androidGoogleMapsApiKey }],
    ["expo-notifications", { icon: "./assets/mark-white.png" }],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark-black.png",
        imageWidth: 120,
        backgroundColor: "#FAFAFA",
        dark: { image: "./assets/mark-white.png", backgroundColor: "#0A0A0A" },
      },
    ],
    "@react-native-community/datetimepicker",
    [
      "react-native-health",
      {
        healthSharePermission:
          "Your steps are read to show them beside your weight and to count them toward challenges.",
        // The App Store wants this text of any app that links HealthKit's writing calls.
        healthUpdatePermission: "This app writes nothing to Health.",
      },
    ],
    "react-native-health-connect",
    [
      "react-native-ble-plx",
      {
        neverForLocation: true,
        bluetoothAlwaysPermission:
          "Bluetooth is used to read your scale and your watch.",
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "The camera is used to photograph your meals.",
        photosPermission: "A photo that you pick is used to log a meal.",
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
