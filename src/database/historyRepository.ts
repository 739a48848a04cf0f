import type { RaceMode } from '@/domain/course/course';
import type { RaceSummary } from '@/domain/race/types';
import { getSearchKey } from '@/domain/text';

import { PERIOD_MS } from './searchPeriods';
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

interface SqlClauses {
  sql: string;
  parameters: SqlValue[];
}

const NEWEST_FIRST = 'startEpochMs DESC, id DESC';

/** Returns the FROM, WHERE and ORDER BY clauses that give the races of `filter`, newest first. */
function createFilterClauses({ archived, mode, searchText }: RaceFilter): SqlClauses {
  const condition = `archived = ? AND endEpochMs IS NOT NULL ${mode === null ? '' : 'AND mode = ?'}`;
  const parameters = mode === null ? [Number(archived)] : [Number(archived), mode];
  const searchKey = getSearchKey(searchText);
  if (searchKey === '') {
    return { sql: `FROM races WHERE ${condition} ORDER BY ${NEWEST_FIRST}`, parameters };
  }

  // CROSS JOIN makes the periods the outer loop. `instr` has no wildcards, so `%` is plain text.
  return {
    sql: `FROM search_periods CROSS JOIN races
            ON startEpochMs >= periodEpochMs AND startEpochMs < periodEpochMs + ${PERIOD_MS}
          WHERE ${condition} AND instr(names, ?) > 0 AND instr(searchKey, ?) > 0
          ORDER BY periodEpochMs DESC, ${NEWEST_FIRST}`,
    parameters: [...parameters, searchKey, searchKey],
  };
}

export function listRaceSummaries(
  connection: SqlConnection,
  filter: RaceFilter,
  page: Page,
): Promise<RaceSummary[]> {
  const { sql, parameters } = createFilterClauses(filter);
  return connection.getAllAsync(
    `SELECT id, eventName, mode, state, startEpochMs,
       (SELECT count(*) FROM race_runners WHERE raceId = races.id) AS runnerCount,
       (SELECT min(finishMs) FROM race_runners WHERE raceId = races.id) AS bestFinishMs
     ${sql} LIMIT ? OFFSET ?`,
    [...parameters, page.limit, page.offset],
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
  const { sql, parameters } = createFilterClauses(filter);
  const rows = await connection.getAllAsync<{ id: string }>(`SELECT id ${sql}`, parameters);
  return rows.map((row) => row.id);
}
