import { insertRows, type SqlConnection } from './sql';

/** A recording that has begun and has no clip yet. It lets a relaunch recover the file. */
export interface PendingRecording {
  clipId: string;
  raceId: string;
  runnerId: string;
  filePath: string;
  startEpochMs: number;
}

export async function getPendingRecording(
  connection: SqlConnection,
): Promise<PendingRecording | null> {
  const [row] = await connection.getAllAsync<PendingRecording>(
    'SELECT * FROM pending_recordings',
    [],
  );
  return row ?? null;
}

export async function clearPendingRecording(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM pending_recordings', []);
}

export async function savePendingRecording(
  connection: SqlConnection,
  recording: PendingRecording,
): Promise<void> {
  const { clipId, raceId, runnerId, filePath, startEpochMs } = recording;
  await clearPendingRecording(connection);
  await insertRows(connection, 'pending_recordings', [
    { clipId, raceId, runnerId, filePath, startEpochMs },
  ]);
}
