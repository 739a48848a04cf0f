import { HOUR_MS } from '@/domain/time/formatTime';

import { insertRows, type SqlConnection } from './sql';

// `search_periods` lists the distinct names of the races in each period of 30 days. A substring
// search reads it first, and so skips the race rows of every period that cannot match.

/** Migration 2 uses the same value, so a change needs a new migration. */
export const PERIOD_MS = 30 * 24 * HOUR_MS;

function getPeriodEpochMs(epochMs: number): number {
  return Math.floor(epochMs / PERIOD_MS) * PERIOD_MS;
}

/** Rebuilds the periods that contain `startEpochsMs` from the stored races. */
export async function rebuildSearchPeriods(
  connection: SqlConnection,
  startEpochsMs: number[],
): Promise<void> {
  for (const periodEpochMs of new Set(startEpochsMs.map(getPeriodEpochMs))) {
    // The condition on `archived` lets SQLite use `races_by_start`.
    const rows = await connection.getAllAsync<{ searchKey: string }>(
      `SELECT searchKey FROM races
       WHERE archived IN (0, 1) AND startEpochMs >= ? AND startEpochMs < ?`,
      [periodEpochMs, periodEpochMs + PERIOD_MS],
    );
    const names = new Set(rows.flatMap((row) => row.searchKey.split('\n')));
    await insertRows(
      connection,
      'search_periods',
      [{ periodEpochMs, names: [...names].join('\n') }],
      'update',
    );
  }
}
