import type { KeyValueStore } from '@/device/KeyValueStore';
import { settingsSchema, type Settings } from '@/domain/settings';

const SETTINGS_KEY = 'settings';

export function loadSettings(keyValueStore: KeyValueStore): Settings {
  try {
    return settingsSchema.parse(JSON.parse(keyValueStore.getString(SETTINGS_KEY) ?? '{}'));
  } catch {
    // An unreadable value must not prevent the app from starting.
    return settingsSchema.parse({});
  }
}

export function saveSettings(keyValueStore: KeyValueStore, settings: Settings): void {
  keyValueStore.setString(SETTINGS_KEY, JSON.stringify(settings));
}
