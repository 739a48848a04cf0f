import { createStore, type StoreApi } from 'zustand';

import type { Database } from '@/database/database';
import { getStoredSettings, saveSettings } from '@/database/settingsRepository';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

export interface SettingsStoreState {
  settings: Settings;
  loadSettings(): Promise<void>;
  /** Rejects, and leaves `settings` unchanged, when the write fails. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsStoreState>;

export function createSettingsStore(database: Database): SettingsStore {
  return createStore<SettingsStoreState>((set) => ({
    settings: DEFAULT_SETTINGS,

    async loadSettings() {
      set({ settings: { ...DEFAULT_SETTINGS, ...(await database.runQuery(getStoredSettings)) } });
    },

    async updateSettings(changes) {
      await database.runTransaction((connection) => saveSettings(connection, changes));
      set(({ settings }) => ({ settings: { ...settings, ...changes } }));
    },
  }));
}
