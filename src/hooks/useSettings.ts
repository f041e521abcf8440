import { useCallback, useSyncExternalStore } from 'react';

import { useStorage } from '@/context/StorageContext';
import { createStorageToast } from '@/context/storageToast';
import { useToast } from '@/context/ToastContext';
import type { Settings } from '@/services/storage/settings';
import type { SettingsStore } from '@/services/storage/SettingsStore';

export function useSettingsStore(): SettingsStore {
  return useStorage().settingsStore;
}

/** `updateSettings` applies its changes at once. It never rejects: a failed write shows a toast. */
export function useSettings() {
  const store = useSettingsStore();
  const { showToast } = useToast();
  const settings = useSyncExternalStore(store.subscribe, store.getSettings);
  const updateSettings = useCallback(
    (changes: Partial<Settings>) =>
      store
        .updateSettings(changes)
        .catch(() => showToast(createStorageToast('This choice lasts only until you close the app.'))),
    [store, showToast],
  );
  return { settings, updateSettings };
}
