import type { PendingRecording } from '@/database/pendingRecordingRepository';
import type { Recorder } from '@/services/video';

export type StopReason =
  'requested' | 'discarded' | 'low-storage' | 'background' | 'left-screen' | 'interrupted';

/** The times are readings of the continuous clock, which START and a false start do not move. */
export interface ActiveRecording extends PendingRecording {
  recorder: Recorder;
  startCallMs: number;
  stopCall: { reason: StopReason; timeMs: number } | null;
  /** Stops waiting for the camera's result. */
  cancelWait?: () => void;
}

/** The camera starts late by an unknown delay, so a clip that the app stopped is timed from its end. */
export function getFirstFrameMs(
  { startCallMs, stopCall }: ActiveRecording,
  durationMs: number,
): number {
  const isInterrupted =
    !stopCall || stopCall.reason === 'background' || stopCall.reason === 'interrupted';
  return isInterrupted ? startCallMs : stopCall.timeMs - durationMs;
}

/** Resolves to the temporary file's URI, or to null when the camera fails or times out. */
export function waitForFile(recording: ActiveRecording): Promise<string | null> {
  return new Promise((resolve) => {
    recording.cancelWait = () => resolve(null);
    recording.recorder.recordClip().then(resolve, recording.cancelWait);
  });
}
