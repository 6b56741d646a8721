import { defineConfig } from '@playwright/test';
import which from 'which';

/** Set it to test a preview that is already running; otherwise the run exports and serves one. */
const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl ?? 'http://127.0.0.1:8082';
const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');

export default defineConfig({
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.e2e.ts' },
    { name: 'screenshots-390', testDir: 'e2e/screens', testMatch: '*.screens.ts' },
    {
      name: 'screenshots-320',
      testDir: 'e2e/screens',
      testMatch: '*.screens.ts',
      use: { viewport: { width: 320, height: 568 } },
    },
    {
      name: 'timings',
      testDir: 'e2e/timings',
      testMatch: '*.timings.ts',
      timeout: 600_000,
      workers: 1,
      use: { launchOptions: { executablePath, args: ['--js-flags=--jitless'] } },
    },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: 'npm run preview --workspace dev',
        url: baseURL,
        timeout: 600_000,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
});
