/* global __dirname */
const { existsSync } = require("node:fs");

const ifPresent = (file) =>
  existsSync(`${__dirname}/${file}`) ? `./${file}` : undefined;

// Firebase's native code stops a build that lacks these, so without them it is left out.
const android = ifPresent("google-services.json");
const ios = ifPresent("GoogleService-Info.plist");

module.exports = { android, ios, hasCrashlytics: Boolean(android || ios) };
