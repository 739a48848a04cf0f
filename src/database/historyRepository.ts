import type { RaceMode } from '@/domain/course/course';
import type { RaceSummary } from '@/domain/race/types';
import { getSearchKey } from '@/domain/text';

import type { SqlConnection, SqlValue } from './sql';

export interface RaceFilter {
  archived: boolean;
  mode: RaceMode | null;
  /** Matches part of the event name or of a runner's name. */
  searchText: string;
}

export interface Page {
  offset: number;
  limit: number;
}

export const ALL_RACES: RaceFilter = { archived: false, mode: null, searchText: '' };
export const ARCHIVED_RACES: RaceFilter = { ...ALL_RACES, archived: true };

// `instr` has no wildcards, so `%` and `_` in a search are plain text.
const FILTER_CONDITION = `
  archived = ? AND endEpochMs IS NOT NULL AND mode = coalesce(?, mode) AND instr(searchKey, ?) > 0`;
const NEWEST_FIRST = 'startEpochMs DESC, id DESC';

function getFilterParameters(filter: RaceFilter): SqlValue[] {
  return [Number(filter.archived), filter.mode, getSearchKey(filter.searchText)];
}

export function listRaceSummaries(
  connection: SqlConnection,
  filter: RaceFilter,
  page: Page,
): Promise<RaceSummary[]> {
  return connection.getAllAsync(
    `SELECT id, eventName, mode, state, startEpochMs,
       (SELECT count(*) FROM race_runners WHERE raceId = races.id) AS runnerCount,
       (SELECT min(finishMs) FROM race_runners WHERE raceId = races.id) AS bestFinishMs
     FROM races WHERE ${FILTER_CONDITION} ORDER BY ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
    [...getFilterParameters(filter), page.limit, page.offset],
  );
}

export async function getLatestRaceSummary(connection: SqlConnection): Promise<RaceSummary | null> {
  const [summary] = await listRaceSummaries(connection, ALL_RACES, { offset: 0, limit: 1 });
  return summary ?? null;
}

export async function listRaceIds(
  connection: SqlConnection,
  filter: RaceFilter,
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ id: string }>(
    `SELECT id FROM races WHERE ${FILTER_CONDITION} ORDER BY ${NEWEST_FIRST}`,
    getFilterParameters(filter),
  );
  return rows.map((row) => row.id);
}

/** Runs a search that no key can match, which loads every race row into SQLite's page cache. */
export async function preloadSearchKeys(connection: SqlConnection): Promise<void> {
  await connection.getAllAsync(`SELECT id FROM races WHERE ${FILTER_CONDITION}`, [0, null, '\t']);
}
