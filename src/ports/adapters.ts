import type { Biometrics } from './biometrics';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { Crypto, KdfParameters } from './crypto';
import type { OpenDatabase } from './database';
import type { Files } from './files';
import type { Lifecycle } from './lifecycle';
import type { Notifications } from './notifications';

/** The adapters that the lock, storage and clipboard guard need. The app's `Adapters` extends it. */
export interface CoreAdapters {
  clock: Clock;
  crypto: Crypto;
  /** Used when a book is created. An existing book uses the parameters stored with its salts. */
  kdfParameters: KdfParameters;
  openDatabase: OpenDatabase;
  files: Files;
  lifecycle: Lifecycle;
  clipboard: Clipboard;
  biometrics?: Biometrics;
  notifications?: Notifications;
}
