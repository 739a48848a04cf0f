import { sortByResult } from './runnerResult';
import { escapeFormula, serializeCsv } from '../csv/serializeCsv';
import { getRaceEpochMs } from '../race/race';
import type { Race } from '../race/types';
import { formatDate } from '../time/formatDate';
import { formatCsvTime } from '../time/formatTime';

const COLUMNS = [
  'race',
  'date',
  'mode',
  'runner',
  'lap',
  'split',
  'elapsed',
  'final',
  'classification',
];

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
export const RESULTS_CSV_HEADER = `\uFEFF${serializeCsv([COLUMNS])}`;

/** Returns one CSV line per split, and one for a runner without splits. */
export function createResultsCsvLines(race: Race): string {
  const raceCells = [
    escapeFormula(race.eventName),
    formatDate(getRaceEpochMs(race), 'iso'),
    race.mode,
  ];
  const rows = sortByResult(race).flatMap((runner) => {
    const name = escapeFormula(runner.displayName);
    const final = runner.finishMs === null ? 'DNF' : formatCsvTime(runner.finishMs);
    const splitRows = runner.splits.map((split) => [
      String(split.index),
      formatCsvTime(split.splitMs),
      formatCsvTime(split.elapsedMs),
    ]);
    return (splitRows.length > 0 ? splitRows : [['', '', '']]).map((splitCells) => [
      ...raceCells,
      name,
      ...splitCells,
      final,
      runner.classification ?? '',
    ]);
  });
  return serializeCsv(rows);
}

export function createResultsCsv(race: Race): string {
  return RESULTS_CSV_HEADER + createResultsCsvLines(race);
}
