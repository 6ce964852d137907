import { defineConfig } from "@playwright/test";
import { findBrowser } from "./scripts/browser.mjs";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/globalSetup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-AU",
    timezoneId: "UTC",
    // On a busy machine, a click can land on a sheet that has not yet begun to slide.
    contextOptions: { reducedMotion: "reduce" },
    // Tests of offline start-up allow it; elsewhere it would only hide requests from the test.
    serviceWorkers: "block",
    screenshot: "only-on-failure",
    // No name resolves, so nothing can leave this machine.
    launchOptions: {
      executablePath: findBrowser(),
      args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"],
    },
  },
});
