export type PermissionName = 'camera' | 'notifications';

export interface Permissions {
  hasPermission(name: PermissionName): Promise<boolean>;
  /** May show the OS's dialog, so call it through `runWithAutoLockSuspended`. */
  requestPermission(name: PermissionName): Promise<boolean>;
  /** Opens the app's page in the device settings. */
  openSettings(): Promise<void>;
}
