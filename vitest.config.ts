import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{app,contract,dev,server,test}/**/*.test.ts"],
    // Loading the server anew for each file took a third of the run. Each still has its own database.
    isolate: false,
    restoreMocks: true,
    // A worker's servers can hold 30 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    globalSetup: ["test/support/stores.ts"],
    setupFiles: ["test/support/seedProperties.ts"],
    // These only end a hang: no test depends on how fast it runs.
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
