const {
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
  withPodfile,
} = require("expo/config-plugins");

/** expo-notifications asks for push, which needs an Apple capability. All of ours are local. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (file) => {
    delete file.modResults["aps-environment"];
    return file;
  });

/** react-native-ble-plx repeats the location permissions with an upper version, which Google Play refuses. */
const withLocationAskedOnce = (config) =>
  withAndroidManifest(config, (file) => {
    delete file.modResults.manifest["uses-permission-sdk-23"];
    return file;
  });

const HEALTH_FIX = `
# react-native-health calls setBridge:, which React Native no longer declares. The call is in its
# background observers, which this app never starts.
health_root = File.dirname(\`node --print "require.resolve('react-native-health/package.json')"\`)
health_file = File.join(health_root, 'RCTAppleHealthKit/RCTAppleHealthKit.m')
File.binwrite(health_file, File.binread(health_file).sub('[self.callableJSModules setBridge:self.bridge];', ''))
`;

const withHealthCompiling = (config) =>
  withPodfile(config, (file) => {
    if (!file.modResults.contents.includes(HEALTH_FIX))
      file.modResults.contents += HEALTH_FIX;
    return file;
  });

/** Listed first in app.config.ts, because the first plugin's changes are made last. */
module.exports = (config) =>
  withPlugins(config, [
    withoutPush,
    withLocationAskedOnce,
    withHealthCompiling,
  ]);
