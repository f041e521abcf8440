import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const PREVIEW_URL = 'http://localhost:8081';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'e2e/output/results',
  // Transmissions are replayed in real time, and the first flow also waits for the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  workers: 1,
  // A busy machine can miss a state that passes in real time. The report marks a retried flow as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    deviceScaleFactor: 2,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: 'npm run dev', url: PREVIEW_URL, reuseExistingServer: !process.env.CI, timeout: 120_000 },
});
