import type { ExpoConfig } from "expo/config";
import brand from "./brand.json";
import firebase from "./firebaseFiles";
import app from "./package.json";

// The development variant has its own name and ids, so it installs beside the store build.
// Only it may use plain HTTP, to reach a sandbox on the local network.
const isDevelopment = process.env.APP_VARIANT === "development";
const applicationId = `${brand.applicationId}${isDevelopment ? ".dev" : ""}`;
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

const CALENDAR_PROMPT =
  "Your calendar is used to add the bookings that you choose.";

const JAPANESE_PROMPTS = {
  NSBluetoothAlwaysUsageDescription:
    "体組成計やウォッチの記録を読み取るためにBluetoothを使用します。",
  NSCalendarsUsageDescription: "予約をカレンダーに追加するために使用します。",
  NSCalendarsWriteOnlyAccessUsageDescription:
    "予約をカレンダーに追加するために使用します。",
  NSCameraUsageDescription: "食事を撮影するためにカメラを使用します。",
  NSHealthShareUsageDescription:
    "体重とあわせて表示し、チャレンジに反映するために歩数を読み取ります。",
  NSHealthUpdateUsageDescription: "このアプリはヘルスケアに書き込みません。",
  NSLocationWhenInUseUsageDescription:
    "近くのジムから順に表示するために位置情報を使用します。",
  NSMotionUsageDescription: "このアプリはモーションデータを読み取りません。",
  NSPhotoLibraryUsageDescription: "選んだ写真を食事の記録に使用します。",
  NSRemindersFullAccessUsageDescription:
    "このアプリはリマインダーを使用しません。",
  NSRemindersUsageDescription: "このアプリはリマインダーを使用しません。",
};

const config: ExpoConfig = {
  name: isDevelopment ? "Gym (Dev)" : brand.name,
  slug: brand.slug,
  scheme: isDevelopment ? `${brand.scheme}-dev` : brand.scheme,
  version: app.version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: brand.icon,
  ios: {
    bundleIdentifier: applicationId,
    googleServicesFile: firebase.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: isDevelopment },
    },
  },
  android: {
    package: applicationId,
    permissions: [
      "android.permission.health.READ_STEPS",
      // Without it, a reminder can come an hour late.
      "android.permission.SCHEDULE_EXACT_ALARM",
    ],
    // The template and expo-brightness ask for these. We brighten only our own window.
    // expo-calendar asks for the calendar, whose own dialog needs no access.
    blockedPermissions: [
      "android.permission.READ_CALENDAR",
      "android.permission.WRITE_CALENDAR",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_SETTINGS",
    ],
    googleServicesFile: firebase.android,
    adaptiveIcon: {
      foregroundImage: brand.androidIcon,
      monochromeImage: brand.androidIcon,
      backgroundColor: brand.androidIconBackground,
    },
  },
  locales: { ja: { ios: JAPANESE_PROMPTS } },
  web: { output: "single" },
  extra: {
    isDevelopment,
    hasCrashlytics: firebase.hasCrashlytics,
    hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey),
  },
  experiments: { baseUrl: "/app", reactCompiler: true },
  plugins: [
    "./plugins/withLibraryFixes",
    [
      "./plugins/withPrivacyPolicy",
      { url: `${process.env.EXPO_PUBLIC_API_URL}/legal/privacy` },
    ],
    [
      "expo-build-properties",
      {
        android: { minSdkVersion: 26, usesCleartextTraffic: isDevelopment },
        ios: {
          // An app built with Xcode 27 crashes at launch without it.
          enableSceneSupport: true,
          ...(firebase.hasCrashlytics && FIREBASE_LINKING),
        },
      },
    ],
    ...(firebase.hasCrashlytics ? FIREBASE_PLUGINS : []),
    "expo-video",
    [
      "expo-calendar",
      {
        writeOnlyAccess: true,
        calendarPermission: CALENDAR_PROMPT,
        writeOnlyCalendarPermission: CALENDAR_PROMPT,
        // The library links the calls for reminders too, so their text is given.
        remindersPermission: "This app does not use Reminders.",
      },
    ],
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
        // The App Store wants this text of any app that links Core Motion, as this library does.
        motionUsagePermission: "This app reads no motion data.",
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey }],
    ["expo-notifications", { icon: brand.markOnDark }],
    [
      "expo-splash-screen",
      {
        image: brand.markOnLight,
        imageWidth: 120,
        backgroundColor: "#FAFAFA",
        dark: { image: brand.markOnDark, backgroundColor: "#0A0A0A" },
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
