import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8123);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  webServer: { command: `tsx scripts/servePreview.ts ${port}`, url: baseURL, timeout: 600_000 },
  use: {
    baseURL,
    actionTimeout: 20_000,
    locale: 'en-IE',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  // `npm test` runs the first project. `npm run screenshots` runs the same walks in all of them.
  projects: [
    { name: 'dark', use: { colorScheme: 'dark', viewport: { width: 390, height: 844 } } },
    { name: 'light', use: { colorScheme: 'light', viewport: { width: 390, height: 844 } } },
    { name: 'small', use: { colorScheme: 'dark', viewport: { width: 320, height: 640 } } },
    { name: 'tablet', use: { colorScheme: 'dark', viewport: { width: 1194, height: 834 } } },
    {
      name: 'tablet-portrait',
      use: { colorScheme: 'dark', viewport: { width: 834, height: 1194 } },
    },
  ],
});
