const { hasCrashlytics } = require("./firebaseFiles");

const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: hasCrashlytics
    ? {}
    : {
        "@react-native-firebase/app": unlinked,
        "@react-native-firebase/crashlytics": unlinked,
      },
};
