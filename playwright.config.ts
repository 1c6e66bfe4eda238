import { defineConfig } from "@playwright/test";
import { chromiumLaunchOptions } from "./e2e/support/chromium";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Asia/Seoul",
    // A worker would take over at a moment of its own, and hide requests from `page.route`.
    serviceWorkers: "block",
    launchOptions: chromiumLaunchOptions(),
  },
});
