import { createRange, getDifferences, getItem, sumValues } from '../collections';
import { getSplitLimit, type Course } from '../course/course';
import type { Runner } from '../race/types';

export type RunnerProgress = Pick<Runner, 'status' | 'splits'>;

/** A split's time, and its length in a unit that is only meaningful in a ratio. */
export interface Segment {
  timeMs: number;
  weight: number;
}

export type PaceChange = 'faster' | 'steady' | 'slower';

/** True when the runner finished with fewer splits than laps, so their distances are unknown. */
export function hasMissingSplits(course: Course, { status, splits }: RunnerProgress): boolean {
  return status === 'finished' && course.totalLaps !== null && splits.length < course.totalLaps;
}

/** Returns the distance to each split in whole millimeters, or in laps when no length is known. */
export function getCumulativeWeights(course: Course): number[] {
  return (
    course.cumulativeDistancesM?.map((distanceM) => Math.round(distanceM * 1000)) ??
    createRange(getSplitLimit(course)).map((index) => index + 1)
  );
}

export function getSegments(course: Course, runner: RunnerProgress): Segment[] {
  const weights = hasMissingSplits(course, runner)
    ? runner.splits.map(() => 1)
    : getDifferences(getCumulativeWeights(course));
  return runner.splits.map((split, index) => ({
    timeMs: split.splitMs,
    weight: getItem(weights, index),
  }));
}

export function mergeSegments(segments: Segment[]): Segment {
  return {
    timeMs: sumValues(segments.map((segment) => segment.timeMs)),
    weight: sumValues(segments.map((segment) => segment.weight)),
  };
}

/** Compares the pace of `later` with that of `earlier`. Up to 1% of `earlier` is steady. */
export function comparePace(earlier: Segment, later: Segment): PaceChange {
  // Cross-multiplied integers keep a difference of exactly 1% exact.
  const earlierPace = earlier.timeMs * later.weight;
  const laterPace = later.timeMs * earlier.weight;
  if (Math.abs(laterPace - earlierPace) * 100 <= earlierPace) return 'steady';
  return laterPace < earlierPace ? 'faster' : 'slower';
}
