import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@/context/RuntimeProvider';
import type { Settings } from '@/domain/settings';
import type { UnitPreferences } from '@/domain/units';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settingsStore, (settings) => settings[key]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useRuntime().settingsStore.setState;
}

export function useUnits(): UnitPreferences {
  const selectUnits = useShallow(({ glucoseUnit, lipidUnit }: Settings) => ({ glucoseUnit, lipidUnit }));
  return useStore(useRuntime().settingsStore, selectUnits);
}
