import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  getRenderedStrings,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  unlockBook,
} from '../support/appDriver';

async function startNote(outcome) {
  const { device } = await launchWithBook();
  device.textModel.outcome = outcome;
  await pressButton('New entry');
  await fillField('Entry', 'The water was cold enough to stop every thought.');
  return device;
}

async function requestTitle(device) {
  await pressButton('Writing help');
  await pressButton(/^Suggest title/);
  await advanceTime(device, 1_000);
}

it('is hidden where the model is unavailable', async () => {
  await startNote('unavailable');

  expect(screen.queryByLabelText('Writing help')).toBeNull();
});

it('uses an accepted title', async () => {
  await requestTitle(await startNote('sample'));

  await pressButton('Use this title');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sample text: The water was cold');
});

it('discards a result at a lock', async () => {
  const device = await startNote('sample');
  await requestTitle(device);

  await leaveAndReturn(device);
  await unlockBook();

  expect(getRenderedStrings()).not.toContain('Sample text');
});

it('aborts a running request at a lock', async () => {
  const device = await startNote('pending');
  const generateText = jest.spyOn(device.textModel, 'generateText');
  await requestTitle(device);

  await leaveAndReturn(device);

  const [, signal] = generateText.mock.calls[0];
  expect(signal.aborted).toBe(true);
});
