import { defineConfig } from "@playwright/test";
import { findChromium } from "../tools/src/support/chromium";

export default defineConfig({
  testDir: "flows",
  globalSetup: "./support/build-app.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 360, height: 740 },
    locale: "en-US",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
});
