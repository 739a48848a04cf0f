import { createStore, type StoreApi } from 'zustand';

import type { RaceBuffer } from '@/database/raceBuffer';
import { addClip } from '@/domain/race/clips';
import { revertCorrections } from '@/domain/race/corrections';
import {
  declareFalseStart,
  getLatestEventMs,
  resumeRace,
  startRace,
  stopRace,
} from '@/domain/race/lifecycle';
import { createRace, extractSetup, getRaceEpochMs, hasEnded } from '@/domain/race/race';
import { recordTap, restoreTap, undoLastTap, type Tap } from '@/domain/race/taps';
import type { Race, RaceSetup, VideoClip } from '@/domain/race/types';
import type { Clock } from '@/services/clock';

import type { ContinuousClock } from './continuousClock';

export interface RaceStoreState {
  /** The active race, or the one that ended last. While it is active, memory is authoritative. */
  race: Race | null;
  /** The setup of the race that was last discarded in Ready. */
  discardedSetup: RaceSetup | null;
  /** True from a failed write until the next successful one. */
  isSaveFailing: boolean;
  /** Returns the race clock at `monotonicMs`, which defaults to now. */
  getElapsedMs(monotonicMs?: number): number;
  /** Returns the race clock at an earlier reading of the continuous clock. */
  convertToElapsedMs(continuousMs: number): number;
  /** Returns false, and changes nothing, while another race is active. */
  openRace(setup: RaceSetup): boolean;
  discardReadyRace(): void;
  /** Returns false when START is ignored. */
  startRace(monotonicMs: number): boolean;
  declareFalseStart(): void;
  /** Returns false when the tap is ignored. */
  recordTap(runnerId: string, tap: Tap): boolean;
  undoLastTap(runnerId: string): void;
  restoreTap(runnerId: string, tap: Tap): void;
  stopRace(): void;
  /** Drops the corrections of `endedRace` and sets it running, unless a race is active. */
  resumeRace(endedRace: Race): void;
  addClip(runnerId: string, clip: VideoClip): void;
  /** Stores the current `startEpochMs` of a running race, and every unsaved change. */
  saveRace(): void;
}

export type RaceStore = StoreApi<RaceStoreState>;

interface RaceStoreOptions {
  activeRace: Race | null;
  raceBuffer: RaceBuffer;
  clock: Clock;
  continuousClock: ContinuousClock;
  createId(): string;
}

export const RETRY_DELAY_MS = 1000;

export function selectActiveRace({ race }: RaceStoreState): Race | null {
  return race && !hasEnded(race) ? race : null;
}

export function createRaceStore(options: RaceStoreOptions): RaceStore {
  const { activeRace, raceBuffer, clock, continuousClock, createId } = options;

  /** Derives the origin from the wall clock, and never puts the race before its last tap. */
  function restoreOriginMs(race: Race): number {
    const wallElapsedMs = clock.getEpochMs() - getRaceEpochMs(race);
    return continuousClock.getContinuousMs() - Math.max(wallElapsedMs, getLatestEventMs(race));
  }

  /** The reading of the continuous clock at which the race clock is zero. */
  let originMs = activeRace ? restoreOriginMs(activeRace) : 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function getElapsedMs(monotonicMs?: number): number {
    return continuousClock.getContinuousMs(monotonicMs) - originMs;
  }

  function getStartEpochMs(): number {
    return Math.round(clock.getEpochMs() - getElapsedMs());
  }

  return createStore<RaceStoreState>((set, get) => {
    function flushChanges(): void {
      raceBuffer.writeStagedChanges().then(
        () => set({ isSaveFailing: false }),
        () => {
          set({ isSaveFailing: true });
          clearTimeout(retryTimer);
          retryTimer = setTimeout(get().saveRace, RETRY_DELAY_MS);
        },
      );
    }

    function commitRace(race: Race): void {
      raceBuffer.stageRace(race);
      // Queued before `set`, so that a read by any subscriber follows this write.
      flushChanges();
      set({ race });
    }

    /** Applies `transform` to the race, and returns whether it changed anything. */
    function updateRace(transform: (race: Race) => Race): boolean {
      const { race } = get();
      if (race === null) return false;
      // A relaunch resumes from `startEpochMs`, so it follows any change of the wall clock.
      const current = race.state === 'ready' ? race : { ...race, startEpochMs: getStartEpochMs() };
      const updated = transform(current);
      if (updated !== current) commitRace(updated);
      return updated !== current;
    }

    return {
      race: activeRace,
      discardedSetup: null,
      isSaveFailing: false,
      getElapsedMs,
      convertToElapsedMs: (continuousMs) => continuousMs - originMs,

      openRace(setup) {
        if (selectActiveRace(get())) return false;
        originMs = continuousClock.getContinuousMs();
        commitRace(createRace(setup, clock.getEpochMs(), createId));
        return true;
      },

      discardReadyRace() {
        const { race } = get();
        if (race?.state !== 'ready') return;
        raceBuffer.stageDeletion(race.id);
        flushChanges();
        set({ race: null, discardedSetup: extractSetup(race) });
      },

      startRace(monotonicMs) {
        if (get().race?.state !== 'ready') return false;
        const readyElapsedMs = getElapsedMs(monotonicMs);
        originMs += readyElapsedMs;
        return updateRace((race) => startRace(race, getStartEpochMs(), Math.round(readyElapsedMs)));
      },

      declareFalseStart() {
        updateRace((race) => {
          const readyRace = declareFalseStart(race);
          originMs += getRaceEpochMs(readyRace) - getRaceEpochMs(race);
          return readyRace;
        });
      },

      recordTap: (runnerId, tap) => updateRace((race) => recordTap(race, runnerId, tap)),
      undoLastTap: (runnerId) => updateRace((race) => undoLastTap(race, runnerId)),
      restoreTap: (runnerId, tap) => updateRace((race) => restoreTap(race, runnerId, tap)),
      stopRace: () => updateRace((race) => stopRace(race, getElapsedMs())),
      addClip: (runnerId, clip) => updateRace((race) => addClip(race, runnerId, clip)),

      resumeRace(endedRace) {
        if (selectActiveRace(get())) return;
        const race = resumeRace(revertCorrections(endedRace));
        if (get().race?.id !== race.id) originMs = restoreOriginMs(race);
        commitRace({ ...race, startEpochMs: getStartEpochMs() });
      },

      saveRace() {
        const { race } = get();
        if (race?.state === 'running') commitRace({ ...race, startEpochMs: getStartEpochMs() });
        else flushChanges();
      },
    };
  });
}
