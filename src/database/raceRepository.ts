import { groupByKey } from '@/domain/collections';
import { getHistoryEpochMs, getRaceEpochMs, hasEnded } from '@/domain/race/race';
import type { Race, Runner } from '@/domain/race/types';

import {
  decodeClip,
  decodeRace,
  decodeRunner,
  decodeSplit,
  encodeClips,
  encodeRace,
  encodeRunner,
  encodeSplits,
  type ClipRow,
  type RaceRow,
  type RunnerRow,
  type SplitRow,
} from './raceRows';
import { rebuildSearchPeriods } from './searchPeriods';
import { createPlaceholders, findExistingIds, insertRows, type SqlConnection } from './sql';

/** Returns the races with `raceIds`, newest first. */
export async function getRaces(connection: SqlConnection, raceIds: string[]): Promise<Race[]> {
  const idList = createPlaceholders(raceIds);
  const runnerIds = `SELECT id FROM race_runners WHERE raceId IN (${idList})`;
  const raceRows = await connection.getAllAsync<RaceRow>(
    `SELECT * FROM races WHERE id IN (${idList}) ORDER BY startEpochMs DESC, id DESC`,
    raceIds,
  );
  const runnerRows = await connection.getAllAsync<RunnerRow>(
    `SELECT * FROM race_runners WHERE raceId IN (${idList}) ORDER BY raceId, lane`,
    raceIds,
  );
  const splitRows = await connection.getAllAsync<SplitRow>(
    `SELECT raceRunnerId, "index", elapsedMs, splitMs, isFinal, isEdited FROM splits
     WHERE raceRunnerId IN (${runnerIds}) ORDER BY raceRunnerId, "index"`,
    raceIds,
  );
  const clipRows = await connection.getAllAsync<ClipRow>(
    `SELECT * FROM video_clips WHERE raceRunnerId IN (${runnerIds}) ORDER BY rowid`,
    raceIds,
  );

  const runnersByRaceId = groupByKey(runnerRows, (row) => row.raceId);
  const splitsByRunnerId = groupByKey(splitRows, (row) => row.raceRunnerId);
  const clipsByRunnerId = groupByKey(clipRows, (row) => row.raceRunnerId);

  function assembleRunner(row: RunnerRow): Runner {
    const splits = splitsByRunnerId.get(row.id) ?? [];
    const clips = clipsByRunnerId.get(row.id) ?? [];
    return decodeRunner(row, splits.map(decodeSplit), clips.map(decodeClip));
  }
  return raceRows.map((row) =>
    decodeRace(row, (runnersByRaceId.get(row.id) ?? []).map(assembleRunner)),
  );
}

export async function getRace(connection: SqlConnection, raceId: string): Promise<Race | null> {
  const [race] = await getRaces(connection, [raceId]);
  return race ?? null;
}

/** Returns the race that is ready or running, or null. */
export async function getActiveRace(connection: SqlConnection): Promise<Race | null> {
  const [row] = await connection.getAllAsync<{ id: string }>(
    'SELECT id FROM races WHERE endEpochMs IS NULL ORDER BY createdAt DESC LIMIT 1',
    [],
  );
  return row ? getRace(connection, row.id) : null;
}

/** A changed runner is a new object. Every runner's row also holds the race's `historyEpochMs`. */
function listChangedRunners(race: Race, storedRace: Race | null): Runner[] {
  if (!storedRace || getHistoryEpochMs(storedRace) !== getHistoryEpochMs(race)) return race.runners;
  return race.runners.filter((runner) => !storedRace.runners.includes(runner));
}

/** Writes the race row, and the runners that differ from `storedRace`. */
export async function saveRace(
  connection: SqlConnection,
  race: Race,
  storedRace: Race | null,
): Promise<void> {
  await insertRows(connection, 'races', [encodeRace(race)], 'update');
  if (hasEnded(race)) await rebuildSearchPeriods(connection, [getRaceEpochMs(race)]);

  const runners = listChangedRunners(race, storedRace);
  if (runners.length === 0) return;

  // An athlete can be deleted while their race is in memory, and the write must still succeed.
  const linkedIds = runners.flatMap((runner) => runner.athleteId ?? []);
  const athleteIds = await findExistingIds(connection, 'athletes', linkedIds);
  const runnerRows = runners.map((runner) => ({
    ...encodeRunner(race, runner),
    athleteId:
      runner.athleteId !== null && athleteIds.has(runner.athleteId) ? runner.athleteId : null,
  }));
  await insertRows(connection, 'race_runners', runnerRows, 'update');

  const runnerIds = runners.map((runner) => runner.id);
  const condition = `raceRunnerId IN (${createPlaceholders(runnerIds)})`;
  await connection.runAsync(`DELETE FROM splits WHERE ${condition}`, runnerIds);
  await connection.runAsync(`DELETE FROM video_clips WHERE ${condition}`, runnerIds);
  await insertRows(connection, 'splits', runners.flatMap(encodeSplits));
  await insertRows(connection, 'video_clips', runners.flatMap(encodeClips));
}

/** Inserts new races in bulk. Rejects when any race or runner id exists. */
export async function insertRaces(connection: SqlConnection, races: Race[]): Promise<void> {
  const runners = races.flatMap((race) => race.runners);
  const runnerRows = races.flatMap((race) =>
    race.runners.map((runner) => encodeRunner(race, runner)),
  );
  await insertRows(connection, 'races', races.map(encodeRace));
  await rebuildSearchPeriods(connection, races.map(getRaceEpochMs));
  await insertRows(connection, 'race_runners', runnerRows);
  await insertRows(connection, 'splits', runners.flatMap(encodeSplits));
  await insertRows(connection, 'video_clips', runners.flatMap(encodeClips));
}

export async function deleteRace(connection: SqlConnection, raceId: string): Promise<void> {
  const rows = await connection.getAllAsync<Pick<RaceRow, 'startEpochMs'>>(
    'SELECT startEpochMs FROM races WHERE id = ?',
    [raceId],
  );
  await connection.runAsync('DELETE FROM races WHERE id = ?', [raceId]);
  await rebuildSearchPeriods(
    connection,
    rows.flatMap((row) => row.startEpochMs ?? []),
  );
}

export async function updateRace(
  connection: SqlConnection,
  raceId: string,
  transform: (race: Race) => Race,
): Promise<void> {
  const storedRace = await getRace(connection, raceId);
  if (storedRace === null) throw new RangeError(`raceId ${raceId} is not stored`);
  await saveRace(connection, transform(storedRace), storedRace);
}
