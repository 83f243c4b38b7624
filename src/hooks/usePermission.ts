import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { PermissionName } from '@/device/Permissions';
import { createPermissionStore, type PermissionState } from '@/store/permissionStore';
import { useDevice } from './appContexts';
import { useIsAppActive } from './useIsAppActive';

/** Checks again whenever the app becomes active, which includes the return from Settings. */
export function usePermission(name: PermissionName): PermissionState {
  const { permissions } = useDevice();
  const [store] = useState(() => createPermissionStore(permissions, name));
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isAppActive) void store.getState().checkPermission();
  }, [store, isAppActive]);

  return useStore(store);
}
