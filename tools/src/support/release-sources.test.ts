import { findForbiddenSources } from "./release-sources";

test("accepts the app, core, libraries and generated code", () => {
  const sources = ["/app/index.ts", "/core/src/units/index.ts", "/node_modules/expo/dev/log.ts", "__prelude__"];
  expect(findForbiddenSources(sources)).toEqual([]);
});

test.each([
  "/dev/src/stand-ins/index.ts",
  "/node_modules/@cloverleaf/dev/index.ts",
  "/server/src/main.ts",
  "/tools/src/support/timing.ts",
  "/app/src/test-support/fake-clock.ts",
  "/app/src/services/store/test-support/in-memory-storage.ts",
  "/core/src/units/parse.test.ts",
])("reports %s", (source) => {
  expect(findForbiddenSources(["/app/index.ts", source])).toEqual([source]);
});
