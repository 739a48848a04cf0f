import { useEffect } from 'react';

import type { Clock } from '@/services/clock';
import type { CameraPreviewProps, PermissionResult, Recorder } from '@/services/video';
import type { FakeFileStorage } from '@dev/fakes/fileStorage';

/** How long after `recordClip` the first frame is captured. */
export const CAMERA_DELAY_MS = 400;

export function createFakeCamera(fileStorage: FakeFileStorage, clock: Clock) {
  let recording: { startMs: number; resolve(uri: string): void; reject(error: Error): void };
  let orphanedUri: string | null = null;

  function writeClip(isPlayable = true) {
    const durationMs = clock.getMonotonicMs() - recording.startMs - CAMERA_DELAY_MS;
    const videoInfo = isPlayable ? { width: 1080, height: 1920, durationMs } : undefined;
    return fileStorage.addTemporaryFile({ content: 'video', videoInfo });
  }

  const recorder: Recorder = {
    recordClip: () =>
      new Promise((resolve, reject) => {
        recording = { startMs: clock.getMonotonicMs(), resolve, reject };
      }),
    stopRecording() {
      if (camera.isResponsive) recording.resolve(writeClip());
    },
  };

  function Preview({ zoom, onReady, onError }: CameraPreviewProps) {
    useEffect(() => (camera.canMount ? onReady(recorder) : onError()), [onReady, onError]);
    useEffect(() => camera.setZoom(zoom), [zoom]);
    return null;
  }

  const camera = {
    Preview,
    fileExtension: 'mp4',
    permission: 'granted' as PermissionResult,
    canMount: true,
    isResponsive: true,
    setZoom: jest.fn(),
    requestPermissions: jest.fn(async (): Promise<PermissionResult> => camera.permission),
    findTemporaryRecording: () =>
      orphanedUri !== null && fileStorage.files.has(orphanedUri) ? orphanedUri : null,
    /** Leaves the recording's file in the cache without reporting it, as a kill does. */
    createOrphanedFile({ isPlayable }: { isPlayable: boolean }) {
      orphanedUri = writeClip(isPlayable);
    },
    rejectRecording: () => recording.reject(new Error('Video recording failed')),
  };
  return camera;
}
