import type { PermissionName, Permissions } from '../ports/permissions';
import type { AutoLock } from './autoLock';

/** Requests a permission unless it is granted already, since a request covers the screen. */
export async function ensurePermission(
  autoLock: AutoLock,
  permissions: Permissions,
  name: PermissionName,
): Promise<'granted' | 'denied' | 'locked'> {
  if (await permissions.hasPermission(name)) return 'granted';
  const { status, value: isGranted } = await autoLock.runWithAutoLockSuspended(() =>
    permissions.requestPermission(name),
  );
  if (status === 'locked') return 'locked';
  return isGranted ? 'granted' : 'denied';
}
