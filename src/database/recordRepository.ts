import type {
  AthleteRace,
  RecordEvent,
  RecordProgression,
  RecordResult,
} from '@/domain/results/records';

import type { Page } from './historyRepository';
import type { SqlConnection } from './sql';

/**
 * The ended, unarchived races of one athlete. CROSS JOIN makes SQLite start from the athlete, and
 * the covering index spares it a read of each race's wide row.
 */
const ATHLETE_RACES = `
  FROM race_runners CROSS JOIN races INDEXED BY races_by_id ON races.id = raceId
  WHERE athleteId = ? AND archived = 0 AND endEpochMs IS NOT NULL`;
const NEWEST_FIRST = 'startEpochMs DESC, raceId DESC';
const MAX_PROGRESSION_LENGTH = 30;
const EVENT_RESULTS = `${ATHLETE_RACES} AND mode = ? AND recordDistanceM = ?`;

export async function countAthleteRaces(
  connection: SqlConnection,
  athleteId: string,
): Promise<number> {
  const [row] = await connection.getAllAsync<{ raceCount: number }>(
    `SELECT count(*) AS raceCount ${ATHLETE_RACES}`,
    [athleteId],
  );
  return row?.raceCount ?? 0;
}

export function listAthleteRaces(
  connection: SqlConnection,
  athleteId: string,
  page: Page,
): Promise<AthleteRace[]> {
  return connection.getAllAsync(
    `SELECT raceId, eventName, mode, startEpochMs, finishMs, classification
     FROM race_runners JOIN races ON races.id = raceId
     WHERE race_runners.rowid IN (
       SELECT race_runners.rowid ${ATHLETE_RACES} ORDER BY ${NEWEST_FIRST} LIMIT ? OFFSET ?
     )
     ORDER BY ${NEWEST_FIRST}`,
    [athleteId, page.limit, page.offset],
  );
}

/** Returns the athlete's best result for each mode and distance, most raced first. */
export function listPersonalRecords(
  connection: SqlConnection,
  athleteId: string,
): Promise<RecordResult[]> {
  // SQLite takes the other columns from the row that holds the minimum.
  return connection.getAllAsync(
    `SELECT raceId, mode, recordDistanceM AS distanceM, startEpochMs, min(finishMs) AS finishMs
     ${ATHLETE_RACES} AND recordDistanceM IS NOT NULL
     GROUP BY recordDistanceM, mode ORDER BY count(*) DESC, recordDistanceM, mode`,
    [athleteId],
  );
}

/** Returns the athlete's latest `limit` results in `event`, oldest first. */
async function listEventResults(
  connection: SqlConnection,
  athleteId: string,
  event: RecordEvent,
  limit: number,
): Promise<RecordResult[]> {
  const results = await connection.getAllAsync<RecordResult>(
    `SELECT raceId, mode, recordDistanceM AS distanceM, startEpochMs, finishMs ${EVENT_RESULTS}
     ORDER BY startEpochMs DESC LIMIT ?`,
    [athleteId, event.mode, event.distanceM, limit],
  );
  return results.reverse();
}

/** Returns each of the athlete's records with its latest results. */
export async function listRecordProgressions(
  connection: SqlConnection,
  athleteId: string,
): Promise<RecordProgression[]> {
  const progressions: RecordProgression[] = [];
  for (const record of await listPersonalRecords(connection, athleteId)) {
    progressions.push({
      ...record,
      results: await listEventResults(connection, athleteId, record, MAX_PROGRESSION_LENGTH),
    });
  }
  return progressions;
}

/** Returns the athlete's best time in `event` among races that began before `beforeEpochMs`. */
export async function getBestTimeMs(
  connection: SqlConnection,
  athleteId: string,
  event: RecordEvent,
  beforeEpochMs: number = Number.MAX_SAFE_INTEGER,
): Promise<number | null> {
  const [row] = await connection.getAllAsync<{ finishMs: number }>(
    `SELECT finishMs ${EVENT_RESULTS} AND startEpochMs < ? ORDER BY finishMs LIMIT 1`,
    [athleteId, event.mode, event.distanceM, beforeEpochMs],
  );
  return row?.finishMs ?? null;
}

/** Returns the ids of the race's runners whose time beat their athlete's earlier best. */
export async function listRecordRunnerIds(
  connection: SqlConnection,
  raceId: string,
): Promise<string[]> {
  const results = await connection.getAllAsync<
    RecordResult & { runnerId: string; athleteId: string }
  >(
    `SELECT race_runners.id AS runnerId, athleteId, raceId, mode, recordDistanceM AS distanceM,
       startEpochMs, finishMs
     FROM race_runners JOIN races ON races.id = raceId
     WHERE raceId = ? AND archived = 0 AND athleteId IS NOT NULL AND recordDistanceM IS NOT NULL`,
    [raceId],
  );
  const runnerIds: string[] = [];
  for (const result of results) {
    const bestMs = await getBestTimeMs(connection, result.athleteId, result, result.startEpochMs);
    if (bestMs !== null && result.finishMs < bestMs) runnerIds.push(result.runnerId);
  }
  return runnerIds;
}
