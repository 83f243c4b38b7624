import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStore } from '@/device/KeyValueStore';
import type { Settings } from '@/domain/settings';
import { loadSettings, saveSettings } from '@/storage/settingsStorage';
import type { ShowToast } from './toastStore';

export interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

export function createSettingsStore(
  keyValueStore: KeyValueStore,
  showToast: ShowToast,
): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    settings: loadSettings(keyValueStore),
    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      try {
        saveSettings(keyValueStore, settings);
      } catch {
        showToast("This setting couldn't be saved. Free some space and try again.", 'error');
      }
    },
  }));
}
