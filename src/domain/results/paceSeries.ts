import { getItem } from '../collections';
import { getLapLengthsM } from '../course/course';
import { hasMissingSplits } from '../pace/segments';
import type { Race, Runner } from '../race/types';
import type { PaceUnit } from '../settings';
import { getSplitLabels, PACE_UNITS, sortByResult } from './runnerResult';

export interface PaceSeries {
  title: string;
  labels: string[];
  lines: { runner: Runner; timesMs: number[] }[];
}

function getReference(race: Race, unit: PaceUnit): { title: string; distanceM: number } {
  if (race.mode !== 'xc' && race.lapLengthM !== null) {
    return { title: `Pace per ${Math.round(race.lapLengthM)} m`, distanceM: race.lapLengthM };
  }
  return { title: `Pace per ${unit}`, distanceM: PACE_UNITS[unit].distanceM };
}

/**
 * Scales each split to one reference distance, so that a partial lap does not distort the chart.
 * Omits runners whose split distances are unknown. Returns null when no runner has two splits.
 */
export function createPaceSeries(race: Race, unit: PaceUnit): PaceSeries | null {
  const runners = sortByResult(race).filter(
    (runner) => runner.splits.length >= 2 && !hasMissingSplits(race, runner),
  );
  if (runners.length === 0) return null;

  const reference = getReference(race, unit);
  const lengthsM = race.cumulativeDistancesM && getLapLengthsM(race.cumulativeDistancesM);
  const splitCounts = runners.map((runner) => runner.splits.length);
  return {
    title: lengthsM ? reference.title : 'Split times',
    labels: getSplitLabels(race, getItem(runners, splitCounts.indexOf(Math.max(...splitCounts)))),
    lines: runners.map((runner) => ({
      runner,
      timesMs: runner.splits.map(({ splitMs }, index) =>
        lengthsM ? (splitMs * reference.distanceM) / getItem(lengthsM, index) : splitMs,
      ),
    })),
  };
}
