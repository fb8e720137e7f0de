import { expect, installApp, test } from './fixtures';

test('loads another language with its server stopped', async ({ app, page, server }) => {
  await page.goto('/');
  await installApp(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  server.closeAllConnections();
  await new Promise((resolve) => server.close(resolve));

  await app.pressButton(/^Language/);
  await app.pressButton('Deutsch', 'radio');

  await expect(page.getByRole('heading', { name: 'Sprache' })).toBeVisible();
});
