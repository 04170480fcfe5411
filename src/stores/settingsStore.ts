import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSettingsRepository } from '../database/settingsRepository';
import type { AppDependencies } from '../types/dependencies';
import type { Settings } from '../types/settings';
import type { NoticeState } from './noticeStore';
import { createPersistedDocument } from './persistedDocument';

const DEFAULT_SETTINGS: Settings = { theme: 'system', keepScreenAwake: false, topicSortOrder: 'name' };

export interface SettingsState extends Settings {
  load(): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(context: {
  dependencies: AppDependencies;
  noticeStore: StoreApi<NoticeState>;
}): StoreApi<SettingsState> {
  return createStore<SettingsState>((set) => {
    const settingsDocument = createPersistedDocument({
      repository: createSettingsRepository(context.dependencies.keyValueStore),
      noticeStore: context.noticeStore,
      subject: 'settings',
      initialValue: DEFAULT_SETTINGS,
      onChange: (settings) => set(settings),
    });

    return {
      ...DEFAULT_SETTINGS,
      load: settingsDocument.load,
      updateSettings: (changes) => settingsDocument.update((settings) => ({ ...settings, ...changes })),
    };
  });
}
