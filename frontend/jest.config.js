const { TEST_START } = require("tsx/cjs/api").require(
  "../backend/test/testTime.ts",
  require.resolve("./package.json"),
);

const UNCOMPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@reduxjs",
  "react-redux",
  "immer",
  "make-plural",
  "(geo)?kdbush",
  "tinyqueue",
  "supercluster",
  "standard-navigation",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src", "<rootDir>/test"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
  fakeTimers: { now: TEST_START },
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
    "^@gym/contract/(.*)$": "<rootDir>/../contract/src/$1",
  },
  // The app's own code goes through the React Compiler, as it does in a build.
  transform: {
    "/frontend/src/(?!.*\\.test\\.).*\\.tsx?$": [
      "babel-jest",
      {
        caller: {
          name: "metro",
          bundler: "jest",
          platform,
          supportsReactCompiler: true,
        },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
  ],
});

module.exports = {
  projects: ["ios", "android"].map(project),
  testTimeout: 60_000,
};
