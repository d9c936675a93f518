const appConfig = require("./app/jest.config");

/** `*.test.ts` runs in Node; `*.test.tsx` runs under the iOS and Android presets of `app/jest.config.js`. */
const logicProject = {
  displayName: "logic",
  testEnvironment: "node",
  testMatch: ["<rootDir>/{core,app,server,dev,tools}/src/**/*.test.ts"],
  transform: { "\\.m?[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  transformIgnorePatterns: ["/node_modules/(?!d3-|internmap)"],
  // A global lookup crosses the sandbox boundary, which dominates numeric loops.
  sandboxInjectedGlobals: ["Math"],
};

// React Native loads its modules lazily, so on a cold cache Babel runs inside the first test.
module.exports = { projects: [logicProject, ...appConfig.projects], testTimeout: 180_000 };
