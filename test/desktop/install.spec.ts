import { AppDriver } from '../e2e/fixtures';
import { expect, installApp, installWithBook, PASSWORD, saveNote, test } from './fixtures';

test('offers setup only after installing has made the storage persistent', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await expect(app.getText('Install Latchbook')).toBeVisible();
  await app.captureScreen('desktop-install');
  await app.pressButton('I have installed it');
  await expect(app.getText(/^This browser has not agreed/)).toBeVisible();
  await expect(app.getText('Start a new book')).toHaveCount(0);
  await app.captureScreen('desktop-install-refused');

  await installApp(page);

  expect(await page.evaluate(() => navigator.storage.persisted())).toBe(true);
  await app.captureScreen('desktop-welcome');
});

test('restarts with its server stopped and opens its book', async ({
  app,
  page,
  context,
  server,
  launchBrowser,
}) => {
  await installWithBook(app);
  await saveNote(app, 'Written before the restart');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.close();
  await new Promise((resolve) => server.close(resolve));

  const restartedApp = new AppDriver(await (await launchBrowser()).newPage());
  await restartedApp.page.goto('/');
  await restartedApp.unlockBook(PASSWORD);

  await expect(restartedApp.getText('Written before the restart').first()).toBeVisible();
  await restartedApp.captureScreen('desktop-offline');
});

test('runs no inline script in a page from the service worker', async ({ page }) => {
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  expect((await page.reload())?.fromServiceWorker()).toBe(true);

  await page.evaluate(() => {
    const text = 'document.title = "Changed"';
    document.head.append(Object.assign(document.createElement('script'), { text }));
  });

  await expect(page).toHaveTitle('Latchbook');
});
