import type { Observable } from '../common/observable';

export type OwnershipStatus = 'checking' | 'waiting' | 'owner';

/** Exclusive use of the storage, on a device that can open the app in several windows. */
export interface WindowOwnership {
  /** `waiting` becomes `owner` when the owning window closes. */
  status: Observable<OwnershipStatus>;
  /** Makes this window the owner. The previous owner restarts as a waiting window. */
  takeOwnership(): void;
}
