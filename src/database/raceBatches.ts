import { splitIntoChunks } from '@/domain/collections';
import type { Race } from '@/domain/race/types';

import type { Database } from './database';
import { getRaces } from './raceRepository';

const RACES_PER_BATCH = 25;

/**
 * Returns `convertRace(race)` for each of `raceIds`, and reports progress from 0 to 1.
 * Each batch is its own task, so a long export never holds up the writes of a running race.
 */
export async function mapStoredRaces<Result>(
  database: Database,
  raceIds: string[],
  convertRace: (race: Race) => Result,
  onProgress?: (progress: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batchIds of splitIntoChunks(raceIds, RACES_PER_BATCH)) {
    const races = await database.runQuery((connection) => getRaces(connection, batchIds));
    results.push(...races.map(convertRace));
    onProgress?.(results.length / raceIds.length);
  }
  return results;
}
