import { render, screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  getRenderedStrings,
  pressButton,
} from '../../test/support/appDriver';
import { createTestBook } from '../../test/support/testBook';
import { createTestDevice } from '../../test/support/testDevice';
import { getWatchAdapters, pairAndPublish } from '../../test/support/watch';
import { WearApp } from '../WearApp';

async function launchWearApp(device) {
  render(<WearApp adapters={getWatchAdapters(device)} />);
  await advanceTime(device, 0);
}

async function launchPairedWatch(options) {
  const { device, session } = await createTestBook();
  await pairAndPublish(device, session, options);
  await launchWearApp(device);
  return device;
}

async function enterNote(text) {
  await pressButton('Quick note');
  await fillField('Quick note', text);
}

it('says how to pair before the first contact with a phone', async () => {
  await launchWearApp(createTestDevice());

  expect(screen.getByText('On your phone, open Me, then Watch.')).toBeOnTheScreen();
});

it('shows the labels that the phone sent', async () => {
  await launchPairedWatch({ labels: { note: 'Schnelle Notiz' } });

  expect(screen.getByText('Schnelle Notiz')).toBeOnTheScreen();
});

it('counts an offline note and no longer shows its text', async () => {
  const device = await launchPairedWatch();
  device.watchConnection.setMode('disconnected');

  await enterNote('Call the harbour');
  await pressButton('Save');
  await advanceTime(device, 4_000);

  expect(screen.getByText('1 waiting')).toBeOnTheScreen();
  await pressButton('Quick note');
  expect(getRenderedStrings()).not.toContain('harbour');
});

it('keeps the text when saving fails', async () => {
  const device = await launchPairedWatch();
  jest
    .spyOn(device.watchConnection.watchAdapters.phoneLink, 'storeCapture')
    .mockRejectedValue(new Error('ENOSPC'));

  await enterNote('Call the harbour');
  await pressButton('Save');
  await pressButton(/Not saved/);

  expect(screen.getByDisplayValue('Call the harbour')).toBeOnTheScreen();
});

it('explains why a note over the limit cannot be saved', async () => {
  await launchPairedWatch();

  await enterNote('a'.repeat(5_001));

  expect(screen.getByText('Too long. Shorten it to save.')).toBeOnTheScreen();
});

it.each([
  ['EUR', '€4.50'],
  ['KRW', '₩450'],
])('shows the keys 4, 5, 0 in %s as %s', async (currency, expectedText) => {
  await launchPairedWatch({ currency });

  for (const name of ['Spending', '4', '5', '0']) await pressButton(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['connected', 'Locked'],
  ['disconnected', 'No answer'],
])('answers Lock phone while %s with "%s"', async (mode, expectedTitle) => {
  const device = await launchPairedWatch();
  device.watchConnection.setMode(mode);

  await pressButton('Lock phone');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
