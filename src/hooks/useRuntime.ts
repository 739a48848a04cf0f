import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings';
import type { RaceStoreState } from '@/stores/raceStore';
import type { RecordingStoreState } from '@/stores/recordingStore';
import type { Runtime } from '@/stores/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useRaceStore<Selection>(select: (state: RaceStoreState) => Selection): Selection {
  return useStore(useRuntime().raceStore, select);
}

export function useRecordingStore<Selection>(
  select: (state: RecordingStoreState) => Selection,
): Selection {
  return useStore(useRuntime().recordingStore, select);
}

export function useSettings(): Settings {
  return useStore(useRuntime().settingsStore, (state) => state.settings);
}
