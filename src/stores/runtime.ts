import { openDatabase, type Database } from '@/database/database';
import { createRaceBuffer, type RaceBuffer } from '@/database/raceBuffer';
import { getActiveRace } from '@/database/raceRepository';
import type { Services } from '@/services/services';

import { createContinuousClock } from './continuousClock';
import { createRaceStore, type RaceStore } from './raceStore';
import { createRecordingStore, type RecordingStore } from './recordingStore';
import { recoverRecording } from './recoverRecording';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createTicker, type Ticker } from './ticker';

/** The database and the stores of one launch. */
export interface Runtime {
  database: Database;
  raceBuffer: RaceBuffer;
  raceStore: RaceStore;
  /** Samples the race clock. */
  raceTicker: Ticker;
  recordingStore: RecordingStore;
  settingsStore: SettingsStore;
  handleAppStateChange(appState: string): void;
}

/** Opens and migrates the database, and restores the race and recording that a kill interrupted. */
export async function createRuntime(services: Services): Promise<Runtime> {
  const { clock, createId } = services;
  const database = await openDatabase(await services.openConnection());
  const settingsStore = createSettingsStore(database);
  await settingsStore.getState().loadSettings();

  // A failed recovery must not block timing. The next launch tries it again.
  const initialNotice = await recoverRecording(services, database).catch(() => null);
  const activeRace = await database.runQuery(getActiveRace);

  const continuousClock = createContinuousClock(clock);
  const raceBuffer = createRaceBuffer(database);
  const raceStore = createRaceStore({ activeRace, raceBuffer, clock, continuousClock, createId });
  const recordingStore = createRecordingStore({
    services,
    database,
    raceBuffer,
    raceStore,
    continuousClock,
    initialNotice,
  });
  const raceTicker = createTicker(raceStore.getState().getElapsedMs);
  raceStore.subscribe((state, previous) => {
    if (state.race?.state !== previous.race?.state) raceTicker.sampleValue();
  });

  function handleAppStateChange(appState: string): void {
    continuousClock.setForeground(appState === 'active');
    raceStore.getState().saveRace();
    // iOS reports `inactive` for a system dialog or Control Center, and the camera keeps running.
    if (appState === 'background' && recordingStore.getState().status === 'recording') {
      void recordingStore.getState().stopRecording('background');
    }
  }

  return {
    database,
    raceBuffer,
    raceStore,
    raceTicker,
    recordingStore,
    settingsStore,
    handleAppStateChange,
  };
}
