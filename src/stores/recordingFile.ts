import type { PendingRecording } from '@/database/pendingRecordingRepository';
import type { VideoClip } from '@/domain/race/types';
import type { Services } from '@/services/services';

/** Moves the camera's file into documents. Without `temporaryUri`, it looks for an orphaned file. */
export async function moveRecording(
  { camera, fileStorage }: Services,
  recording: PendingRecording,
  temporaryUri: string | null,
): Promise<void> {
  const sourceUri = temporaryUri ?? camera.findTemporaryRecording(recording.startEpochMs);
  if (sourceUri) {
    await fileStorage.moveFile(sourceUri, fileStorage.getDocumentUri(recording.filePath));
  }
}

/** Returns the duration of the moved file, or null when it is missing or unplayable. */
export async function readDurationMs(
  { fileStorage, videoRenderer }: Services,
  recording: PendingRecording,
): Promise<number | null> {
  try {
    const info = await videoRenderer.readVideoInfo(fileStorage.getDocumentUri(recording.filePath));
    return info.durationMs > 0 ? info.durationMs : null;
  } catch {
    return null;
  }
}

export function deleteRecording({ fileStorage }: Services, recording: PendingRecording): void {
  fileStorage.deleteFile(fileStorage.getDocumentUri(recording.filePath));
}

export function createClip(
  recording: PendingRecording,
  startOffsetMs: number,
  durationMs: number,
): VideoClip {
  return {
    id: recording.clipId,
    filePath: recording.filePath,
    exportedPath: null,
    clipStartOffsetMs: Math.round(startOffsetMs),
    durationMs: Math.round(durationMs),
  };
}
