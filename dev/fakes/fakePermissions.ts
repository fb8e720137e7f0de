import type { PermissionName, Permissions } from '../../src/ports/permissions';

export const PERMISSION_OUTCOMES = ['granted', 'denied'] as const;

/** Answers every permission dialog with `outcome`. */
export class FakePermissions implements Permissions {
  readonly grantedNames = new Set<PermissionName>();
  outcome: (typeof PERMISSION_OUTCOMES)[number] = 'granted';
  settingsOpenCount = 0;

  async hasPermission(name: PermissionName) {
    return this.grantedNames.has(name);
  }

  async requestPermission(name: PermissionName) {
    if (this.outcome === 'granted') this.grantedNames.add(name);
    return this.grantedNames.has(name);
  }

  async openSettings() {
    this.settingsOpenCount += 1;
  }
}
