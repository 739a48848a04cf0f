import type {
  AthleteRace,
  RecordEvent,
  RecordProgression,
  RecordResult,
} from '@/domain/results/records';

import type { Page } from './historyRepository';
import type { SqlConnection } from './sql';

/** The ended, unarchived races of one athlete. */
const ATHLETE_RACES = 'FROM race_runners WHERE athleteId = ? AND historyEpochMs IS NOT NULL';
const NEWEST_FIRST = 'historyEpochMs DESC, raceId DESC';
const RESULT_COLUMNS = 'raceId, mode, recordDistanceM AS distanceM, historyEpochMs AS startEpochMs';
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
    `SELECT raceId, eventName, races.mode, startEpochMs, finishMs, classification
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
    `SELECT ${RESULT_COLUMNS}, min(finishMs) AS finishMs
     ${ATHLETE_RACES} AND recordDistanceM IS NOT NULL
     GROUP BY recordDistanceM, mode ORDER BY count(*) DESC, recordDistanceM, mode`,
    [athleteId],
  );
}

/** Returns the athlete's latest results in `event`, oldest first. */
async function listEventResults(
  connection: SqlConnection,
  athleteId: string,
  event: RecordEvent,
): Promise<RecordResult[]> {
  const results = await connection.getAllAsync<RecordResult>(
    `SELECT ${RESULT_COLUMNS}, finishMs ${EVENT_RESULTS}
     ORDER BY ${NEWEST_FIRST} LIMIT ?`,
    [athleteId, event.mode, event.distanceM, MAX_PROGRESSION_LENGTH],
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
      results: await listEventResults(connection, athleteId, record),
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
    `SELECT finishMs ${EVENT_RESULTS} AND historyEpochMs < ? ORDER BY finishMs LIMIT 1`,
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
    `SELECT id AS runnerId, athleteId, ${RESULT_COLUMNS}, finishMs FROM race_runners
     WHERE raceId = ? AND athleteId IS NOT NULL
       AND recordDistanceM IS NOT NULL AND historyEpochMs IS NOT NULL`,
    [raceId],
  );
  const runnerIds: string[] = [];
  for (const result of results) {
    const bestMs = await getBestTimeMs(connection, result.athleteId, result, result.startEpochMs);
    if (bestMs !== null && result.finishMs < bestMs) runnerIds.push(result.runnerId);
  }
  return runnerIds;
}
