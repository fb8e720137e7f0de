import { mkdtempSync, rmSync } from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type BrowserContext, chromium, type Page } from '@playwright/test';

import { OUTPUT_DIRECTORY } from '../../scripts/desktop/buildDesktop';
import { DESKTOP_HOST, startDesktopServer } from '../../scripts/desktop/desktopServer';
import { type AppDriver, expect, test as previewTest } from '../e2e/fixtures';

export const PASSWORD = 'violet harbour tin whistle';

interface DesktopFixtures {
  server: Server;
  /** Starts Chromium on this test's profile, which outlives each browser process. */
  launchBrowser: () => Promise<BrowserContext>;
}

export const test = previewTest.extend<DesktopFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies here
  server: async ({}, runTest) => {
    const server = await startDesktopServer(OUTPUT_DIRECTORY, 0);
    await runTest(server);
    server.close();
  },
  baseURL: ({ server }, runTest) =>
    runTest(`http://${DESKTOP_HOST}:${(server.address() as AddressInfo).port}`),
  launchBrowser: async ({ baseURL, launchOptions }, runTest) => {
    const profileDirectory = mkdtempSync(join(tmpdir(), 'latchbook-profile-'));
    const contexts: BrowserContext[] = [];
    await runTest(async () => {
      const context = await chromium.launchPersistentContext(profileDirectory, {
        ...launchOptions,
        baseURL,
        // Installing writes a launcher entry under HOME.
        env: { ...process.env, HOME: profileDirectory },
      });
      contexts.push(context);
      return context;
    });
    for (const context of contexts) await context.close();
    rmSync(profileDirectory, { recursive: true, force: true, maxRetries: 5 });
  },
  context: async ({ launchBrowser }, runTest) => runTest(await launchBrowser()),
});

/** Does what accepting Chromium's install dialog does: installs, and moves the page to a window. */
export async function installApp(page: Page) {
  await page.getByRole('button', { name: 'Install Latchbook' }).waitFor();
  const devTools = await page.context().newCDPSession(page);
  const manifestId = page.url();
  await devTools.send('PWA.install', { manifestId });
  await devTools.send('PWA.changeAppUserSettings', { manifestId, displayMode: 'standalone' });
  await devTools.send('PWA.openCurrentPageInApp', { manifestId });
  await page.getByRole('button', { name: 'Start a new book' }).waitFor();
}

export async function installWithBook(app: AppDriver) {
  await app.page.goto('/');
  await installApp(app.page);
  await app.createBook(PASSWORD);
  await expect(app.getText('Write your first entry')).toBeVisible();
}

export async function saveNote(app: AppDriver, title: string) {
  await app.page.keyboard.press('ControlOrMeta+n');
  await app.fillField('Title', title);
  await app.page.keyboard.press('ControlOrMeta+s');
  await expect(app.page.getByRole('button', { name: title })).toBeVisible();
}

/** Playwright keeps every page focused, so a change of focus is dispatched as its event. */
export function dispatchWindowEvent(page: Page, type: 'blur' | 'focus') {
  return page.evaluate((eventType) => dispatchEvent(new Event(eventType)), type);
}

/** Presses a button that opens a file dialog, which has the focus until a file is chosen. */
export async function chooseFile(app: AppDriver, buttonName: string, name: string, buffer: Buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  const dialog = await fileChooser;
  await dispatchWindowEvent(app.page, 'blur');
  await dialog.setFiles({ name, mimeType: 'application/octet-stream', buffer });
  await dispatchWindowEvent(app.page, 'focus');
}

export { expect };
