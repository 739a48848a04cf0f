import type { Database } from '@/database/database';
import { clearPendingRecording, getPendingRecording } from '@/database/pendingRecordingRepository';
import { updateRace } from '@/database/raceRepository';
import { addClip, listClips } from '@/domain/race/clips';
import { getRaceEpochMs } from '@/domain/race/race';
import type { Services } from '@/services/services';

import { createClip, deleteRecording, moveRecording, readDurationMs } from './recordingFile';
import type { RecordingNotice } from './recordingStore';

/** Turns a recording that a kill interrupted into a clip. Returns null when there was none. */
export async function recoverRecording(
  services: Services,
  database: Database,
): Promise<RecordingNotice | null> {
  const recording = await database.runQuery(getPendingRecording);
  if (recording === null) return null;

  await moveRecording(services, recording, null);
  const durationMs = await readDurationMs(services, recording);
  if (durationMs === null) {
    deleteRecording(services, recording);
    await database.runTransaction(clearPendingRecording);
    return 'clip-lost';
  }

  await database.runTransaction(async (connection) => {
    await updateRace(connection, recording.raceId, (race) => {
      if (listClips(race).some((clip) => clip.id === recording.clipId)) return race;
      const startOffsetMs = recording.startEpochMs - getRaceEpochMs(race);
      return addClip(race, recording.runnerId, createClip(recording, startOffsetMs, durationMs));
    });
    await clearPendingRecording(connection);
  });
  return 'recovered';
}
