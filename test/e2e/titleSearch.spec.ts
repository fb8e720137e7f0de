import { expect, test } from './fixtures';

test('walks through title search', async ({ app }) => {
  await app.openSampleBook();
  await app.selectTab('Me');
  await app.pressButton('Title search', 'switch');
  await expect(app.getText('Try it')).toBeVisible();
  await app.captureScreen('title-search-enabled');

  await app.selectTab('Vault');
  await app.pressButton('Search');
  await app.fillField('Search', 'libary');
  await app.captureScreen('title-search-link');
  await app.pressButton('Search all titles');
  await expect(app.getText('City library')).toBeVisible();

  for (const [state, query] of Object.entries({ results: 'b', 'no-results': 'zzz', empty: '' })) {
    await app.fillField('Search all titles', query);
    await app.captureScreen(`title-search-${state}`);
  }
});

test('turns title search off beside its open screen in the wide layout', async ({ app }) => {
  await app.page.setViewportSize({ width: 1194, height: 834 });
  await app.openSampleBook();
  await app.selectTab('Me');
  await app.pressButton('Title search', 'switch');
  await app.pressButton('Try it');
  await app.fillField('Search all titles', 'libary');
  await expect(app.getText('City library')).toBeVisible();

  await app.pressButton('Title search', 'switch');

  await expect(app.page.getByText('City library')).toHaveCount(0);
  await app.captureScreen('title-search-off');
});
