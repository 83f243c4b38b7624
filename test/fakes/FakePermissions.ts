import type { PermissionName, Permissions, PermissionStatus } from '@/device/Permissions';

/** A request grants a `requestable` permission. */
export class FakePermissions implements Permissions {
  readonly statuses: Record<PermissionName, PermissionStatus>;
  settingsOpenCount = 0;

  constructor(statuses: Partial<Record<PermissionName, PermissionStatus>> = {}) {
    this.statuses = { camera: 'granted', microphone: 'granted', ...statuses };
  }

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async requestPermission(name: PermissionName): Promise<'granted' | 'denied'> {
    const status = this.statuses[name] === 'denied' ? 'denied' : 'granted';
    this.statuses[name] = status;
    return status;
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
