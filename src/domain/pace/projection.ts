import { getItem } from '../collections';
import { comparePace, getCumulativeWeights, getSegments, type PaceChange } from './segments';
import type { Course } from '../course/course';
import { getLastElapsedMs } from '../race/race';
import type { Runner } from '../race/types';
import { formatDifference } from '../time/formatTime';

interface Coverage {
  coveredWeight: number;
  totalWeight: number;
}

function getCoverage(course: Course, runner: Runner): Coverage | null {
  if (course.totalLaps === null || runner.splits.length === 0) return null;
  const weights = getCumulativeWeights(course);
  return {
    coveredWeight: getItem(weights, runner.splits.length - 1),
    totalWeight: getItem(weights, course.totalLaps - 1),
  };
}

/** Returns the projected final time, or null before the first split or with an open lap count. */
export function projectFinishMs(course: Course, runner: Runner): number | null {
  const coverage = getCoverage(course, runner);
  return coverage && (getLastElapsedMs(runner) * coverage.totalWeight) / coverage.coveredWeight;
}

/** Compares the last split's pace with the previous split's. Null before the second split. */
export function getTrend(course: Course, runner: Runner): PaceChange | null {
  const [previous, last] = getSegments(course, runner).slice(-2);
  return previous && last ? comparePace(previous, last) : null;
}

export function isOnBellLap(course: Course, { status, splits }: Runner): boolean {
  const isTrack = course.mode !== 'xc';
  return (
    isTrack && status === 'running' && splits.length > 0 && splits.length + 1 === course.totalLaps
  );
}

/** Returns the time behind goal pace at the last split (negative when ahead), or null if unknown. */
export function getGoalDifferenceMs(course: Course, runner: Runner): number | null {
  if (runner.goalMs === null || runner.status === 'dnf') return null;
  if (runner.finishMs !== null) return runner.finishMs - runner.goalMs;
  const coverage = getCoverage(course, runner);
  if (coverage === null) return null;
  return getLastElapsedMs(runner) - (runner.goalMs * coverage.coveredWeight) / coverage.totalWeight;
}

export type GoalStatus = 'ahead' | 'level' | 'behind';

/** A difference that rounds to 0.0 s is level. */
export function getGoalStatus(differenceMs: number): GoalStatus {
  if (Math.abs(differenceMs) < 50) return 'level';
  return differenceMs < 0 ? 'ahead' : 'behind';
}

/** Returns "3.3 s ahead", or "3.3 s ahead of 10:25" when `goalText` is given. */
export function describeGoalDifference(differenceMs: number, goalText?: string): string {
  const status = getGoalStatus(differenceMs);
  if (status === 'level') return goalText ? `Level with ${goalText}` : 'On goal';
  const summary = `${formatDifference(differenceMs)} ${status}`;
  if (!goalText) return summary;
  return status === 'ahead' ? `${summary} of ${goalText}` : `${summary} ${goalText}`;
}
