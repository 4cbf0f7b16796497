import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{app,contract,dev,server,test}/**/*.test.ts"],
    globalSetup: ["test/support/stores.ts"],
    setupFiles: ["test/support/seedProperties.ts"],
    // These only end a hang: no test depends on how fast it runs.
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
