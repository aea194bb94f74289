const ES_MODULE_PACKAGES = ["d3-", "internmap", "jose", "p-limit", "p-timeout", "yocto-queue"];
const REACT_NATIVE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "immer",
  "@reduxjs/toolkit",
  "react-redux",
];

function getTransformIgnorePatterns(transformedPackages) {
  return [
    `/node_modules/(?!(${transformedPackages.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ];
}

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: "node",
    testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
    transform: { "\\.m?jsx?$": "babel-jest" },
    transformIgnorePatterns: getTransformIgnorePatterns(ES_MODULE_PACKAGES),
  };
}

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-reanimated/jest/resolver",
    testMatch: ["<rootDir>/test/screens/**/*.test.{js,jsx}"],
    setupFilesAfterEnv: ["<rootDir>/test/screens/setup.js"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: getTransformIgnorePatterns([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
  };
}

// Tests that depend on a time zone name it; all others run in UTC on every machine.
process.env.TZ = "UTC";

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject("unit"),
    createScreenProject("ios"),
    createScreenProject("android"),
    { ...createNodeProject("emulator"), setupFilesAfterEnv: ["<rootDir>/test/emulator/setup.js"] },
  ],
};
