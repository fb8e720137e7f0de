import { screen, waitFor } from '@testing-library/react-native';

import ar from '../../mobile/locales/ar.json';
import de from '../../mobile/locales/de.json';
import {
  createPhone,
  killAndRelaunchApp,
  launchApp,
  launchWithBook,
  fillField,
  pressButton,
  selectTab,
  waitUntilIdle,
} from '../support/appDriver';
import { TEST_PASSWORD } from '../support/testBook';
import { buildTransaction } from '../support/transactions';
import { buildCard } from '../support/vaultRecords';

const ARABIC = 'العربية';

function createPhoneSetTo(languageTag: string) {
  const device = createPhone();
  device.deviceLocale.languageTags = [languageTag];
  return device;
}

async function chooseLanguageInMe(nativeName: string) {
  await selectTab('Me');
  await pressButton(/^Language/);
  await pressButton(nativeName, 'radio');
}

it("starts in the device's language", async () => {
  await launchApp(createPhoneSetTo('de-AT'));

  expect(screen.getByText(de.welcome.start)).toBeOnTheScreen();
});

it('keeps the language chosen on Welcome after a restart', async () => {
  const device = createPhone();
  await launchApp(device);
  await pressButton(/^Language/);
  await pressButton('Deutsch', 'radio');

  await killAndRelaunchApp(device);

  expect(screen.getByText(de.welcome.start)).toBeOnTheScreen();
});

it('keeps the language and says so when the choice cannot be stored', async () => {
  const { device } = await launchWithBook();
  device.flagStorage.setItem = () => Promise.reject(new Error('Injected write failure'));

  await chooseLanguageInMe('Deutsch');

  expect(screen.getByText(/^That did not work/)).toBeOnTheScreen();
});

it('shows dates, money and default categories in the chosen language', async () => {
  await launchWithBook([buildTransaction()]);

  await chooseLanguageInMe('Deutsch');
  await pressButton(de.common.back);
  await selectTab(de.tabs.records);
  await selectTab(de.records.segments.spending);

  expect(screen.getByText('März 2027')).toBeOnTheScreen();
  expect(screen.getAllByText('−42,50 €')).not.toHaveLength(0);
  expect(screen.getByText(de.spendingLabel.defaults.groceries)).toBeOnTheScreen();
});

it('rewords a scheduled reminder in the chosen language', async () => {
  const device = createPhone();
  device.permissions.grantedNames.add('notifications');
  await launchWithBook([buildCard()], { device });

  await chooseLanguageInMe('Deutsch');

  expect([...device.notifications.scheduled.values()]).toMatchObject([
    { title: de.cardReminder.notificationTitle },
  ]);
});

describe('the layout direction', () => {
  it('needs no restart between two left-to-right languages', async () => {
    const { device } = await launchWithBook();

    await chooseLanguageInMe('Deutsch');

    expect(device.layoutDirection.restartCount).toBe(0);
  });

  it('stores the drafts, restarts once for Arabic and returns to the same screen', async () => {
    const { device } = await launchWithBook();
    await chooseLanguageInMe(ARABIC);
    await waitFor(() => expect(device.layoutDirection.restartCount).toBe(1));

    await killAndRelaunchApp(device);
    await fillField(ar.password.label, TEST_PASSWORD);
    await pressButton(ar.lock.unlock);
    await waitUntilIdle();

    expect(screen.getByRole('radio', { name: ARABIC })).toBeChecked();
    expect(device.layoutDirection).toMatchObject({ direction: 'rtl', restartCount: 1 });
  });

  it('does not restart while a draft cannot be stored', async () => {
    const { device } = await launchWithBook();
    device.disk.remainingWriteCount = 0;

    await chooseLanguageInMe(ARABIC);

    expect(screen.getByText(ar.language.automatic)).toBeOnTheScreen();
    expect(device.layoutDirection.restartCount).toBe(0);
  });

  it('does not restart again when a restart did not change it', async () => {
    const device = createPhoneSetTo('ar-EG');
    await launchApp(device);
    await waitFor(() => expect(device.layoutDirection.restartCount).toBe(1));
    device.layoutDirection.direction = 'ltr';

    await killAndRelaunchApp(device);
    await waitUntilIdle();

    expect(device.layoutDirection.restartCount).toBe(1);
  });
});
