import { createStore, type StoreApi } from 'zustand';

import type { Database } from '@/database/database';
import { clearPendingRecording, savePendingRecording } from '@/database/pendingRecordingRepository';
import type { RaceBuffer } from '@/database/raceBuffer';
import { getClipDirectory } from '@/domain/race/clips';
import { ignoreFailure } from '@/services/ignoreFailure';
import type { Services } from '@/services/services';
import type { PermissionResult, Recorder } from '@/services/video';

import {
  getFirstFrameMs,
  waitForFile,
  type ActiveRecording,
  type StopReason,
} from './activeRecording';
import type { ContinuousClock } from './continuousClock';
import type { RaceStore } from './raceStore';
import { createClip, deleteRecording, moveRecording, readDurationMs } from './recordingFile';

export type RecordingNotice =
  | StopReason
  | Exclude<PermissionResult, 'granted'>
  | 'no-storage'
  | 'camera-failed'
  | 'clip-lost'
  | 'recovered';

export interface RecordingStoreState {
  status: 'closed' | 'authorizing' | 'opening' | 'recording' | 'saving';
  runnerId: string | null;
  /** The latest outcome to tell the user. Each occurrence is a new object. */
  notice: { kind: RecordingNotice } | null;
  openCamera(runnerId: string): Promise<void>;
  startRecording(recorder: Recorder): void;
  getRecordedMs(): number;
  /** Resolves once the clip is saved and the camera is closed. It never rejects. */
  stopRecording(reason: StopReason): Promise<void>;
  reportCameraError(): void;
}

export type RecordingStore = StoreApi<RecordingStoreState>;

interface RecordingStoreOptions {
  services: Services;
  database: Database;
  raceBuffer: RaceBuffer;
  raceStore: RaceStore;
  continuousClock: ContinuousClock;
  initialNotice: RecordingNotice | null;
}

/** Recording stops early, because a full disk would also fail the writes of the race. */
export const MIN_FREE_BYTES = 200 * 1024 * 1024;
const STORAGE_POLL_MS = 2000;
export const STOP_TIMEOUT_MS = 8000;

export function selectIsCameraOpen({ status }: RecordingStoreState): boolean {
  return status !== 'closed' && status !== 'authorizing';
}

export function createRecordingStore(options: RecordingStoreOptions): RecordingStore {
  const { services, database, raceBuffer, raceStore, continuousClock, initialNotice } = options;
  let activeRecording: ActiveRecording | null = null;
  let completion = Promise.resolve();

  function isStorageLow(): boolean {
    return services.fileStorage.getAvailableBytes() < MIN_FREE_BYTES;
  }

  async function saveClip(
    recording: ActiveRecording,
    temporaryUri: string | null,
  ): Promise<RecordingNotice> {
    const endMs = recording.stopCall?.timeMs ?? continuousClock.getContinuousMs();
    await moveRecording(services, recording, temporaryUri);
    const measuredMs = await readDurationMs(services, recording);
    // A file that the camera completed is kept even when its duration cannot be read.
    const isKept = measuredMs !== null || temporaryUri !== null;

    if (isKept) {
      const durationMs = measuredMs ?? endMs - recording.startCallMs;
      const { addClip, convertToElapsedMs } = raceStore.getState();
      const startOffsetMs = convertToElapsedMs(getFirstFrameMs(recording, durationMs));
      addClip(recording.runnerId, createClip(recording, startOffsetMs, durationMs));
    } else {
      deleteRecording(services, recording);
    }
    // Until the clip's row is stored, the pending row lets a relaunch recover the file.
    ignoreFailure(
      raceBuffer.writeStagedChanges().then(() => database.runTransaction(clearPendingRecording)),
    );
    return isKept ? (recording.stopCall?.reason ?? 'interrupted') : 'clip-lost';
  }

  return createStore<RecordingStoreState>((set, get) => {
    function closeCamera(kind: RecordingNotice): void {
      set({ status: 'closed', runnerId: null, notice: { kind } });
    }

    async function runRecording(recording: ActiveRecording): Promise<void> {
      ignoreFailure(
        database.runTransaction((connection) => savePendingRecording(connection, recording)),
      );
      const storageTimer = setInterval(() => {
        if (isStorageLow()) void get().stopRecording('low-storage');
      }, STORAGE_POLL_MS);

      const temporaryUri = await waitForFile(recording);
      clearInterval(storageTimer);
      set({ status: 'saving' });
      closeCamera(await saveClip(recording, temporaryUri).catch(() => 'clip-lost' as const));
    }

    return {
      status: 'closed',
      runnerId: null,
      notice: initialNotice && { kind: initialNotice },

      async openCamera(runnerId) {
        if (get().status !== 'closed') return;
        set({ status: 'authorizing', runnerId });
        const permission = await services.camera
          .requestPermissions()
          .catch(() => 'camera-failed' as const);
        if (get().status !== 'authorizing') return;

        if (permission !== 'granted') closeCamera(permission);
        else if (isStorageLow()) closeCamera('no-storage');
        else set({ status: 'opening' });
      },

      startRecording(recorder) {
        const { status, runnerId } = get();
        const { race } = raceStore.getState();
        if (status !== 'opening' || runnerId === null || race === null) return;

        const clipId = services.createId();
        activeRecording = {
          clipId,
          raceId: race.id,
          runnerId,
          filePath: `${getClipDirectory(race.id, clipId)}/clip.${services.camera.fileExtension}`,
          startEpochMs: services.clock.getEpochMs(),
          recorder,
          startCallMs: continuousClock.getContinuousMs(),
          stopCall: null,
        };
        set({ status: 'recording' });
        services.audioSession.allowHapticsWhileRecording();
        completion = runRecording(activeRecording);
      },

      getRecordedMs: () =>
        activeRecording ? continuousClock.getContinuousMs() - activeRecording.startCallMs : 0,

      async stopRecording(reason) {
        const { status } = get();
        if (status === 'authorizing' || status === 'opening') {
          set({ status: 'closed', runnerId: null });
        }
        if (status !== 'recording' || activeRecording === null) return completion;

        const recording = activeRecording;
        recording.stopCall = { reason, timeMs: continuousClock.getContinuousMs() };
        set({ status: 'saving' });
        recording.recorder.stopRecording();
        const timeout = setTimeout(() => recording.cancelWait?.(), STOP_TIMEOUT_MS);
        await completion;
        clearTimeout(timeout);
      },

      reportCameraError() {
        if (get().status === 'opening') closeCamera('camera-failed');
        else void get().stopRecording('interrupted');
      },
    };
  });
}
