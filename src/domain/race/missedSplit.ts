import { createRange, getItem, sumValues } from '../collections';
import type { Runner } from './types';
import { getSplitLimit, type Course } from '../course/course';
import { getCumulativeWeights } from '../pace/segments';
import { roundToHundredths } from '../time/formatTime';

/**
 * Returns the elapsed time of a probably missed tap: at even pace inside the split that is slowest
 * for its lap. Returns null when the runner has no split, or no room for another.
 */
export function suggestMissedSplitMs(course: Course, runner: Runner): number | null {
  const { splits } = runner;
  const missingCount = getSplitLimit(course) - splits.length;
  if (splits.length === 0 || missingCount === 0) return null;

  const weights = [0, ...getCumulativeWeights(course)];
  const getSpanWeight = (index: number, lapCount: number): number =>
    getItem(weights, index + lapCount) - getItem(weights, index);

  const paces = splits.map((split, index) => split.splitMs / getSpanWeight(index, 1));
  const slowestPace = Math.max(...paces);
  const slowestIndex = paces.indexOf(slowestPace);
  const slowest = getItem(splits, slowestIndex);

  // Consecutive taps can be missed, so choose the lap count whose pace is nearest the other splits'.
  const referencePace = (sumValues(paces) - slowestPace) / Math.max(1, paces.length - 1);
  const spanWeights = createRange(missingCount).map((index) =>
    getSpanWeight(slowestIndex, index + 2),
  );
  const paceErrors = spanWeights.map((weight) =>
    Math.abs(slowest.splitMs / weight - referencePace),
  );
  const spanWeight = getItem(spanWeights, paceErrors.indexOf(Math.min(...paceErrors)));

  const lapMs = (slowest.splitMs * getSpanWeight(slowestIndex, 1)) / spanWeight;
  return roundToHundredths(slowest.elapsedMs - slowest.splitMs + lapMs);
}
