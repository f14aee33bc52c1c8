import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Language,
  type Settings,
} from '@traffic/core/settings/settings';
import { createPersistedStore, type PersistedStore } from '../../application/persisted-store';
import type { KeyValueStorage } from '../../platform/storage/key-value-storage';

export function createSettingsStore(
  storage: KeyValueStorage,
  deviceLanguage: Language,
): Promise<PersistedStore<Settings>> {
  return createPersistedStore({
    storage,
    key: 'settings',
    version: 1,
    schema: settingsSchema,
    initialState: { ...DEFAULT_SETTINGS, language: deviceLanguage },
  });
}
