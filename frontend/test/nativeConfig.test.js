import { execFileSync } from "node:child_process";
import { Platform } from "react-native";

/** The native files as `expo prebuild` would write them. */
function nativeFiles(variant) {
  const command = ["config", "--type", "introspect", "--json"];
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...command],
    {
      cwd: `${__dirname}/..`,
      env: {
        ...process.env,
        APP_VARIANT: variant,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
    },
  );
  const { _internal, locales } = JSON.parse(output);
  return { ..._internal.modResults[Platform.OS], locales };
}

let store, development;
beforeAll(() => {
  store = nativeFiles("production");
  development = nativeFiles("development");
});

if (Platform.OS === "ios") {
  test("iOS asks only for what the app uses, in both languages", () => {
    const prompts = Object.keys(store.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      // The development client's own, which it strips from a release build.
      .filter((key) => key !== "NSLocalNetworkUsageDescription")
      .sort();
    expect(prompts).toEqual([
      "NSBluetoothAlwaysUsageDescription",
      "NSCalendarsUsageDescription",
      "NSCalendarsWriteOnlyAccessUsageDescription",
      "NSCameraUsageDescription",
      "NSHealthShareUsageDescription",
      "NSHealthUpdateUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
      "NSPhotoLibraryUsageDescription",
      "NSRemindersFullAccessUsageDescription",
      "NSRemindersUsageDescription",
    ]);
    expect(Object.keys(store.locales.ja.ios).sort()).toEqual(prompts);
    expect(store.infoPlist.UIBackgroundModes ?? []).toEqual([]);
    expect(store.entitlements).toEqual({
      "com.apple.developer.healthkit": true,
      "com.apple.developer.healthkit.access": [],
    });
  });

  test("the app adopts the scene life cycle, which Xcode 27 requires", () => {
    expect(
      JSON.stringify(store.infoPlist.UIApplicationSceneManifest),
    ).toContain("SceneDelegate");
  });

  test("only a development build may use plain HTTP", () => {
    expect(store.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
    });
    expect(development.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: true,
    });
  });
} else {
  test("Android asks only for what the app uses", () => {
    const { manifest } = store.manifest;
    const asked = [
      ...manifest["uses-permission"],
      ...(manifest["uses-permission-sdk-23"] ?? []),
    ]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
    expect(asked.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "BLUETOOTH",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
      "health.READ_STEPS",
    ]);
  });

  test("Health Connect's link leads to the privacy policy, before and after Android 14", () => {
    const [application] = store.manifest.manifest.application;
    const handlers = application.activity
      .filter((activity) => JSON.stringify(activity).includes("RATIONALE"))
      .map(({ $ }) => $["android:name"]);
    const targets = application["activity-alias"].map(
      ({ $ }) => $["android:targetActivity"],
    );
    expect([...handlers, ...targets]).toEqual(
      Array(2).fill(".PrivacyPolicyActivity"),
    );
  });

  test("only a development build may use plain HTTP", () => {
    const allowsHttp = ({ manifest: { manifest } }) =>
      manifest.application[0].$["android:usesCleartextTraffic"];
    expect([store, development].map(allowsHttp)).toEqual(["false", "true"]);
  });
}
