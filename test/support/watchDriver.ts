import { launchWithBook, pressButton, selectTab, submitPassword } from './appDriver';
import { TEST_PASSWORD } from './testBook';
import { launchWatchClient } from './watch';

export async function requestPairing() {
  await selectTab('Me');
  await pressButton(/^Watch/);
  await pressButton('Pair watch');
}

/** Pairs through the screens, and leaves the phone on the Watch screen. */
export async function launchWithPairedWatch() {
  const { device } = await launchWithBook();
  await requestPairing();
  await submitPassword(TEST_PASSWORD, 'Continue');
  return { device, watch: await launchWatchClient(device) };
}
