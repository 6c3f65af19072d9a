const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// A zone with clock changes, so that day boundaries are tested the same way on every machine.
process.env.TZ = process.env.TEST_TIME_ZONE ?? "Europe/Paris";

const ES_MODULE_PACKAGES =
  "standard-navigation|nativewind|@formatjs|@reduxjs|react-redux|immer|nanoid|@exodus|flatqueue|lineclip";

const sharedConfig = {
  moduleNameMapper: {
    "\\.css$": "<rootDir>/tests/support/empty-module.js",
    "^@/(.*)$": "<rootDir>/$1",
  },
  modulePathIgnorePatterns: ["<rootDir>/(build|android|ios|dev/dist)/"],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES}|`),
  ),
  clearMocks: true,
};

function definePlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup-native-mocks.ts"],
    testMatch: ["<rootDir>/tests/**/*.test.tsx", "<rootDir>/tests/lib/device/*.test.ts"],
  };
}

module.exports = {
  // The first render of a screen transpiles all of React Native.
  testTimeout: 240_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      ...sharedConfig,
      displayName: "logic",
      transform: {
        "\\.[jt]s$": ["babel-jest", { configFile: false, presets: ["babel-preset-expo"] }],
      },
      testMatch: ["<rootDir>/tests/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/tests/lib/device/"],
    },
    definePlatformProject("ios"),
    definePlatformProject("android"),
  ],
};
