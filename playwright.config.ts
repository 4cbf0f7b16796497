import { defineConfig } from "@playwright/test";
import { chromiumOptions, PHONE } from "./test/support/chromium";

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.ts",
  globalSetup: "./test/browser/support/buildApp.ts",
  workers: 2,
  reporter: "list",
  // These only end a hang: no test depends on how fast it runs.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    // On a busy machine, a tap can miss a sheet that is still rising.
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 30_000,
    launchOptions: chromiumOptions(),
    screenshot: "only-on-failure",
  },
});
