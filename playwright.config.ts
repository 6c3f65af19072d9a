import os from "node:os";

import { defineConfig } from "@playwright/test";

import { findChromiumPath } from "./scripts/chromium";

const port = Number(process.env.PREVIEW_PORT ?? 8790);

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: Math.min(4, os.availableParallelism()),
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "dot",
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    timezoneId: "Europe/Paris",
    viewport: { width: 900, height: 868 },
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: "flows", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "capture-screenshots.ts" },
  ],
  webServer: {
    command: `npm run -s serve:preview -- --port ${port}`,
    port,
  },
});
