import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDefaultSettings, type Settings, settingsSchema } from '@/domain/settings';

export interface LoadingSettingsStore {
  settingsStore: StoreApi<Settings>;
  /** Resolves once the stored settings have replaced the defaults. */
  settingsLoaded: Promise<void>;
}

/** Creates the store of non-secret settings, which AsyncStorage persists. */
export function createSettingsStore(): LoadingSettingsStore {
  const settingsStore = createStore<Settings>()(
    persist(() => createDefaultSettings(getLocales()[0].regionCode), {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: (stored, defaults) => ({ ...defaults, ...settingsSchema.partial().safeParse(stored).data }),
    }),
  );
  return { settingsStore, settingsLoaded: Promise.resolve(settingsStore.persist.rehydrate()) };
}
