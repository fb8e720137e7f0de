import { defineConfig } from '@playwright/test';

import previewConfig from '../../playwright.config';

// Each test serves the production build itself, so that it can stop the server.
export default defineConfig({
  ...previewConfig,
  testDir: '.',
  globalSetup: './globalSetup.ts',
  webServer: undefined,
  // Granting any permission makes Chromium deny the others, persistent storage among them.
  use: { ...previewConfig.use, permissions: undefined },
  projects: [
    { name: 'desktop', use: { colorScheme: 'dark', viewport: { width: 1280, height: 800 } } },
  ],
});
