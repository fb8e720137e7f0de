import type { Session } from '../../src/session/session';
import { pairWatch } from '../../src/watch/watchPairing';
import { WatchClient } from '../../src/watch/watchClient';
import { serializeWatchConfiguration } from '../../src/watch/watchConfiguration';
import type { TestDevice } from './testDevice';

export function getWatchAdapters({ clock, crypto, watchConnection }: TestDevice) {
  return { clock, crypto, ...watchConnection.watchAdapters };
}

/** Starts the watch app's core from its disk, and syncs once. */
export async function launchWatchClient(device: TestDevice) {
  const client = new WatchClient(getWatchAdapters(device));
  await client.loadState();
  await client.syncWithPhone();
  return client;
}

/** Pairs through the core, and publishes the configuration as the phone app does. */
export async function pairAndPublish(
  device: TestDevice,
  session: Session,
  { currency = 'EUR', labels = {} } = {},
) {
  await pairWatch(session, currency);
  const { watchPairing } = session.device.registry.content.getValue().settings;
  await device.watchLink.publishConfiguration(
    serializeWatchConfiguration({ locale: 'en-GB', direction: 'ltr', labels }, watchPairing),
  );
}
