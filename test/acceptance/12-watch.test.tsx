import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  leaveAndReturn,
  pressButton,
  selectTab,
  unlockBook,
} from '../support/appDriver';
import { launchWithPairedWatch } from '../support/watchDriver';

it('shows a note captured offline once, after a reconnection and an unlock', async () => {
  const { device, watch } = await launchWithPairedWatch();
  await pressButton('Back');
  await selectTab('Notes');
  await leaveAndReturn(device);
  device.watchConnection.setMode('disconnected');
  await watch.saveCapture({ kind: 'note', text: 'Call the harbour' });

  // The lost reply makes the watch send the capture again after the phone has applied it.
  device.watchConnection.setMode('replyLost');
  await watch.syncWithPhone();
  await unlockBook();
  await screen.findByText('Call the harbour');
  device.watchConnection.setMode('connected');
  await watch.syncWithPhone();
  while ((await device.watchLink.listCaptures()).length > 0) await advanceTime(device, 0);

  expect(screen.getAllByText('Call the harbour')).toHaveLength(1);
});

it('locks the phone from the watch', async () => {
  const { watch } = await launchWithPairedWatch();

  await act(() => watch.lockPhone());

  expect(await screen.findByText('Forgot password?')).toBeOnTheScreen();
});
