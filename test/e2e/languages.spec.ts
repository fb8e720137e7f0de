import { readFileSync } from 'node:fs';

import { SAMPLE_PASSWORD } from '../../dev/sample/samplePassword';
import type en from '../../mobile/locales/en.json';
import { type AppDriver, expect, test } from './fixtures';

type Strings = typeof en;
type CaptureScreen = (name: string) => Promise<void>;

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

const WALKS = [
  { code: 'de', weekdays: 'MDMDFSS', options: { locale: 'de-DE', ...SMALL_PHONE } },
  { code: 'ru', weekdays: 'ПВСЧПСВ', options: { locale: 'ru-RU', ...SMALL_PHONE } },
  { code: 'ar', weekdays: 'سحنثرخج', options: { locale: 'ar-EG' } },
  { code: 'ja', weekdays: '日月火水木金土', options: { locale: 'ja-JP' } },
];

function readStrings(code: string): Strings {
  return JSON.parse(readFileSync(`mobile/locales/${code}.json`, 'utf8'));
}

async function walkNotes(app: AppDriver, strings: Strings, captureScreen: CaptureScreen) {
  await app.getText('First swim of the year').waitFor();
  await captureScreen('notes');
  await app.pressButton(/First swim of the year/);
  await app.getText(/^Nobody on the beach/).waitFor();
  await captureScreen('note');
  await app.pressButton(strings.common.back);
  await app.pressButton(strings.notes.new);
  await captureScreen('note-editor');
  await app.pressButton(strings.common.back);
}

async function walkVault(app: AppDriver, strings: Strings, captureScreen: CaptureScreen) {
  await app.selectTab(strings.tabs.vault);
  await captureScreen('vault');
  await app.selectTab(strings.vault.sections.card.label);
  await app.pressButton(/^Harbour Bank/);
  await app.pressButton(strings.clipboard.copy.replace('{{label}}', strings.card.number));
  await captureScreen('card');
}

async function walkRecords(app: AppDriver, strings: Strings, captureScreen: CaptureScreen) {
  await app.selectTab(strings.tabs.records);
  await captureScreen('cycle');
  await app.pressButton(strings.cycle.logToday);
  await captureScreen('cycle-day');
  await app.page.keyboard.press('Escape');
  await app.selectTab(strings.records.segments.insights);
  await captureScreen('insights');
  await app.selectTab(strings.records.segments.spending);
  await captureScreen('spending');
}

for (const { code, weekdays, options } of WALKS) {
  test.describe(() => {
    test.use(options);

    test(`shows the main screens on a device set to ${options.locale}`, async ({ app, page }) => {
      const strings = readStrings(code);
      const captureScreen = (name: string) => app.captureScreen(`language-${code}-${name}`);
      await page.goto('/?sample');
      await app.fillField(strings.password.label, SAMPLE_PASSWORD);
      await captureScreen('lock');
      await app.pressButton(strings.lock.unlock);

      await walkNotes(app, strings, captureScreen);
      await walkRecords(app, strings, captureScreen);
      await expect(app.getText(weekdays)).toBeVisible();
      await app.selectTab(strings.tabs.me);
      await captureScreen('me');
      await walkVault(app, strings, captureScreen);
    });
  });
}

test('mirrors setup when Arabic is chosen, except for the recovery words', async ({
  app,
  page,
}) => {
  const strings = readStrings('ar');
  await page.goto('/');
  await app.pressButton(/^Language/);
  await app.captureScreen('language-list');
  await app.pressButton('العربية', 'radio');
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');

  await page.reload();
  await expect(app.getText(strings.welcome.offline)).toHaveCSS('text-align', 'right');
  await app.captureScreen('language-ar-welcome');
  await app.pressButton(strings.welcome.start);
  await app.fillField(strings.password.label, SAMPLE_PASSWORD);
  await app.fillField(strings.password.confirmLabel, SAMPLE_PASSWORD);
  await expect(app.getField(strings.password.label)).toHaveCSS('direction', 'ltr');
  await app.pressButton(strings.common.continue);

  await app.getText(strings.recoveryCode.title).waitFor();
  await expect(page.getByRole('group').first()).toHaveCSS('direction', 'ltr');
  await app.captureScreen('language-ar-recovery-words');
});
