import { listRaceIds, type RaceFilter } from '@/database/historyRepository';
import { mapStoredRaces } from '@/database/raceBatches';
import { createResultsCsvLines, RESULTS_CSV_HEADER } from '@/domain/results/resultsCsv';
import { useFileExport, type FileExport } from '@/hooks/useFileExport';
import { useRuntime } from '@/hooks/useRuntime';

/** Exports every race that matches `filter`, loaded or not, as one CSV file. */
export function useHistoryExport(filter: RaceFilter): FileExport {
  const { database } = useRuntime();
  return useFileExport('Bell Lap races', 'csv', async (onProgress) => {
    const raceIds = await database.runQuery((connection) => listRaceIds(connection, filter));
    const lines = await mapStoredRaces(database, raceIds, createResultsCsvLines, onProgress);
    return RESULTS_CSV_HEADER + lines.join('');
  });
}
