import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './dev/chromium';
import { createWebServerConfig } from './dev/createWebServerConfig';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 1280, height: 880 },
    timezoneId: 'Europe/London',
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: chromiumOptions(),
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  // A development build logs React's warnings, and a console error fails a test.
  webServer: createWebServerConfig('development', 5183),
});
