import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './dev/chromium';

const port = Number(process.env.PORT ?? 5183);
const vite =
  '--config dev/vite.config.mts --mode development --outDir ../dist/tests';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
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
  // A development build keeps React's warnings, and can run beside `npm run dev`.
  webServer: {
    command: `vite build ${vite} && vite preview ${vite} --port ${port} --strictPort`,
    env: { NODE_ENV: 'development' },
    port,
    timeout: 180_000,
  },
});
