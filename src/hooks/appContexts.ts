import type { Device } from '@/device/Device';
import type { ServiceContext } from '@/services/serviceContext';
import type { SettingsState } from '@/store/settingsStore';
import type { ShowToast, ToastState } from '@/store/toastStore';
import { createRequiredContext, createStoreContext } from './createRequiredContext';

export const [DeviceProvider, useDevice] = createRequiredContext<Device>('Device');

export const [ServiceContextProvider, useServiceContext] =
  createRequiredContext<ServiceContext>('ServiceContext');

export const [SettingsStoreProvider, useSettingsStore, useSettingsStoreApi] =
  createStoreContext<SettingsState>('SettingsStore');

export const [ToastStoreProvider, useToastStore] = createStoreContext<ToastState>('ToastStore');

export function useShowToast(): ShowToast {
  return useToastStore(state => state.showToast);
}
