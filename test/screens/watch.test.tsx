import { act, screen } from '@testing-library/react-native';

import {
  createPhone,
  launchApp,
  launchWithBook,
  pressButton,
  submitPassword,
  unlockBook,
} from '../support/appDriver';
import { createBookWithDecoy } from '../support/decoyBook';
import { launchWatchClient } from '../support/watch';
import { launchWithPairedWatch, requestPairing } from '../support/watchDriver';

async function fetchPairing(device) {
  return (await launchWatchClient(device)).state.getValue().configuration.pairing;
}

it('does not pair on a wrong password', async () => {
  const { device } = await launchWithBook();
  await requestPairing();

  await submitPassword('not the password', 'Continue');

  expect(await fetchPairing(device)).toBeNull();
});

it('asks before pairing a book that has a decoy', async () => {
  const { device, manager } = await createBookWithDecoy({ device: createPhone() });
  await manager.close();
  await launchApp(device);
  await unlockBook();

  await requestPairing();

  expect(screen.getByText('Pair with a decoy set?')).toBeOnTheScreen();
});

it('withdraws the key from the watch on unpairing', async () => {
  const { device } = await launchWithPairedWatch();

  await pressButton('Unpair watch');
  await pressButton('Unpair');

  expect(await fetchPairing(device)).toBeNull();
});

it('offers to retry a capture that the disk refused', async () => {
  const { device, watch } = await launchWithPairedWatch();
  device.disk.remainingWriteCount = 0;
  await act(() => watch.saveCapture({ kind: 'note', text: 'Call the harbour' }));
  await screen.findByText(/could not be saved/);

  device.disk.remainingWriteCount = Infinity;
  await pressButton('Try again');

  expect(await screen.findByText('Nothing waiting on this phone')).toBeOnTheScreen();
});
