import { QueryClient } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { resolveLanguage } from '@/domain/language';
import type { Settings } from '@/domain/settings';
import { createI18n } from '@/locales/createI18n';
import type { Services } from '@/services/Services';
import { openStorage } from '@/storage/openStorage';
import type { Storage } from '@/storage/storage';

import { createNotificationStore, type NotificationState } from './notificationStore';
import { createSettingsStore } from './settingsStore';

interface ToastState {
  toast: { message: string } | null;
}

/** The state of one running app. It needs no React, so background handlers use it too. */
export interface AppRuntime {
  services: Services;
  settingsStore: StoreApi<Settings>;
  toastStore: StoreApi<ToastState>;
  notificationStore: StoreApi<NotificationState>;
  i18n: i18n;
  queryClient: QueryClient;
  /** Resolves once settings are loaded and the database is open. After a rejection, the next call retries. */
  getStorage(): Promise<Storage>;
  /** Reloads the queries on screen and marks the others stale. Call it after every write. */
  refreshQueries(): Promise<void>;
  /** Applies the language setting, reading the system's languages again. */
  updateLanguage(): void;
}

function createQueryClient(): QueryClient {
  // Queries read the local database: they need no network, and only a write makes them stale.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      // A pending mutation that no screen observes is polled every gcTime, so zero would be a busy loop.
      mutations: { networkMode: 'always', gcTime: 1000 },
    },
  });
}

export function createRuntime(services: Services): AppRuntime {
  const { settingsStore, settingsLoaded } = createSettingsStore();
  const queryClient = createQueryClient();
  const i18n = createI18n('en');
  let storagePromise: Promise<Storage> | null = null;

  function updateLanguage(): void {
    const language = resolveLanguage(settingsStore.getState().language, getLocales());
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }

  async function loadStorage(): Promise<Storage> {
    try {
      await settingsLoaded;
      return await openStorage(services);
    } catch (error) {
      storagePromise = null;
      throw error;
    }
  }

  updateLanguage();
  settingsStore.subscribe(updateLanguage);

  return {
    services,
    settingsStore,
    toastStore: createStore<ToastState>(() => ({ toast: null })),
    notificationStore: createNotificationStore(),
    i18n,
    queryClient,
    getStorage: () => (storagePromise ??= loadStorage()),
    refreshQueries: () => queryClient.invalidateQueries(),
    updateLanguage,
  };
}
