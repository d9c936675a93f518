/** Packages that ship untranspiled code, by prefix, beyond those that jest-expo lists. */
const ES_MODULE_PACKAGES = ["@shopify", "nativewind", "d3-", "internmap", "uuid"];

const createProject = (platform) => {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    // This environment loads CanvasKit, so Skia decodes and draws real pixels.
    testEnvironment: "@shopify/react-native-skia/jestEnv.js",
    testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: [
      "react-native-gesture-handler/jestSetup.js",
      "@shopify/react-native-skia/jestSetup.js",
      "<rootDir>/jest.setup.js",
    ],
    moduleNameMapper: { "\\.css$": "<rootDir>/src/test-support/empty-stylesheet.js" },
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
    ),
  };
};

module.exports = { projects: ["ios", "android"].map(createProject) };
