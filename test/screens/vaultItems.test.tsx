import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  getRenderedStrings,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  selectTab,
  unlockBook,
} from '../support/appDriver';
import { buildCard, buildDocument, buildOtherItem } from '../support/vaultRecords';

async function openSection(name: string, contents = []) {
  const { device } = await launchWithBook(contents);
  await selectTab('Vault');
  await selectTab(name);
  return device;
}

describe.each([
  {
    section: 'Cards',
    item: buildCard(),
    title: /Harbour Bank/,
    label: 'Card number',
    secret: '4000000000014821',
  },
  {
    section: 'Documents',
    item: buildDocument(),
    title: /Sam Ashdown/,
    label: 'Number',
    secret: 'A1402759',
  },
  {
    section: 'Other',
    item: buildOtherItem(),
    title: /Studio/,
    label: 'Door code',
    secret: 'heron',
  },
])('$section', ({ section, item, title, label, secret }) => {
  it('copies a masked value through the clipboard guard', async () => {
    const device = await openSection(section, [item]);
    await pressButton(title);

    await pressButton(`Copy ${label}`);
    expect(device.clipboard.getText()).toBe(secret);

    await advanceTime(device, 30_000);
    expect(device.clipboard.getText()).toBe('');
  });

  it('renders no item and no count while locked', async () => {
    const device = await openSection(section, [item]);
    expect(getRenderedStrings()).toMatch(title);

    await leaveAndReturn(device);

    expect(getRenderedStrings()).not.toMatch(title);
    expect(screen.queryByText(/\d/)).toBeNull();
  });
});

it('warns of a failed Luhn check and still saves the card', async () => {
  await openSection('Cards');
  await pressButton('New card');
  await fillField('Card number', '4111-1111-1111-1112');
  await fillField('Expiry', '0929');
  expect(screen.getByText(/may have a typing mistake/)).toBeOnTheScreen();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Card ending in 1112' })).toBeOnTheScreen();
});

it('says what a card number and an expiry must look like', async () => {
  await openSection('Cards');
  await pressButton('New card');
  await fillField('Card number', '4111');
  await fillField('Expiry', '13/29');

  await pressButton('Save');

  expect(screen.getByText('Enter the 13 to 19 digits on your card.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the month and year, such as 09/29.')).toBeOnTheScreen();
});

it('keeps added and removed fields across a lock', async () => {
  const device = await openSection('Other', [buildOtherItem()]);
  await pressButton(/Studio/);
  await pressButton('Edit');
  await pressButton('Add a field');
  await fillField('Name of field 2', 'Alarm');
  await fillField('Value of field 2', '902816');
  await pressButton('Remove field 1');

  await leaveAndReturn(device);
  await unlockBook();

  expect(await screen.findByLabelText('Value of field 1')).toHaveDisplayValue('902816');
  expect(screen.queryByLabelText('Name of field 2')).toBeNull();
});
