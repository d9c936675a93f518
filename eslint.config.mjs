import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/test-support/**", "e2e/**"];

const DEV = ["@cloverleaf/dev", "@cloverleaf/tools", "**/dev/**"];
const SERVER = ["@cloverleaf/server", "**/server/src/**"];
const APP = ["@cloverleaf/app", "**/app/src/**"];
const UI_RUNTIME = ["react", "react-dom", "react-native", "react-native-*", "expo", "expo-*"];
const OUTSIDE_APP = [...DEV, ...SERVER, "node:*"];

/** Returns the patterns that match a relative import of the `app/src` directories named in `directories`. */
const matchLayers = (...directories) =>
  directories.flatMap((directory) => [1, 2, 3, 4, 5].map((depth) => `${"../".repeat(depth)}${directory}`));

const LAYER_MESSAGE = "This import runs against the layer order in docs/architecture.md.";

/** Forbids `group` in `files`. From `typeOnlyGroup`, they may import types alone. */
const forbidImports = (files, group, typeOnlyGroup) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [
          { group, message: LAYER_MESSAGE },
          ...(typeOnlyGroup ? [{ group: typeOnlyGroup, message: LAYER_MESSAGE, allowTypeImports: true }] : []),
        ],
      },
    ],
  },
});

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/.cache", "**/test-results", "**/*-env.d.ts", "app/android", "app/ios"]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  {
    files: ["**/*.{js,mjs}", ...TEST_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["{app,dev}/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": ["error", { additionalHooks: "useLogbookQuery" }],
    },
  },
  forbidImports(["core/src/**"], [...OUTSIDE_APP, ...APP, ...UI_RUNTIME]),
  forbidImports(["server/src/**"], [...DEV, ...APP, ...UI_RUNTIME]),
  forbidImports(["app/index.ts", "app/src/devices/**"], OUTSIDE_APP),
  forbidImports(["app/src/app/**"], [...OUTSIDE_APP, ...matchLayers("devices")]),
  forbidImports(["app/src/screens/**"], [...OUTSIDE_APP, ...matchLayers("devices", "app")]),
  forbidImports(
    ["app/src/{components,hooks,theme,validation}/**"],
    [...OUTSIDE_APP, ...matchLayers("devices", "app", "screens")],
  ),
  forbidImports(
    ["app/src/services/**"],
    [...OUTSIDE_APP, ...matchLayers("devices", "app", "screens", "components", "hooks", "validation")],
    UI_RUNTIME,
  ),
);
