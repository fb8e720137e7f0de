import type { Observable } from '../common/observable';

export type PersistenceStatus = 'checking' | 'evictable' | 'persistent';

/** Present where storage is evictable by default. A browser exempts an installed app. */
export interface StoragePersistence {
  status: Observable<PersistenceStatus>;
  /** True while `promptInstall` can open the browser's install dialog. */
  canPromptInstall: Observable<boolean>;
  promptInstall(): Promise<void>;
  /** Asks the browser for persistent storage, and updates `status` with its answer. */
  requestPersistence(): Promise<void>;
}
