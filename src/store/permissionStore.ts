import { createStore, type StoreApi } from 'zustand';
import type { PermissionName, Permissions, PermissionStatus } from '@/device/Permissions';

export interface PermissionState {
  /** Null until the first check. */
  status: PermissionStatus | null;
  checkPermission(): Promise<void>;
  requestPermission(): Promise<void>;
}

export function createPermissionStore(
  permissions: Permissions,
  name: PermissionName,
): StoreApi<PermissionState> {
  return createStore<PermissionState>((set, get) => ({
    status: null,
    async checkPermission() {
      const status = await permissions.checkPermission(name);
      // Android reports a refusal as `requestable`, which would start the request again.
      if (status !== 'requestable' || get().status !== 'denied') set({ status });
    },
    requestPermission: async () => set({ status: await permissions.requestPermission(name) }),
  }));
}
