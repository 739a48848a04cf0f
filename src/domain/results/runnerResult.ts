import { hasEqualLaps, KILOMETER_M, MILE_M, type Course } from '../course/course';
import { formatDistance } from '../course/describeCourse';
import { hasMissingSplits } from '../pace/segments';
import { getLastElapsedMs } from '../race/race';
import type { Race, Runner } from '../race/types';
import type { PaceUnit } from '../settings';
import { formatTime, formatWholeSeconds, SECOND_MS } from '../time/formatTime';

export const PACE_UNITS: Record<PaceUnit, { distanceM: number; suffix: string }> = {
  km: { distanceM: KILOMETER_M, suffix: '/km' },
  mile: { distanceM: MILE_M, suffix: '/mi' },
};

/** Returns the runners by final time, with DNF last in lane order. */
export function sortByResult(race: Race): Runner[] {
  const getSortKey = (runner: Runner): number => runner.finishMs ?? Number.MAX_SAFE_INTEGER;
  return [...race.runners].sort(
    (first, second) => getSortKey(first) - getSortKey(second) || first.lane - second.lane,
  );
}

export function formatFinalTime(finishMs: number | null): string {
  return finishMs === null ? 'DNF' : formatTime(finishMs);
}

/** Returns the distance from the start to each of the runner's splits, or null when unknown. */
function getSplitDistancesM(course: Course, runner: Runner): number[] | null {
  if (hasMissingSplits(course, runner)) return null;
  return course.cumulativeDistancesM?.slice(0, runner.splits.length) ?? null;
}

/** Returns "800 m" for `splitIndex` 2, or "Split 2" when its distance is unknown. */
export function getSplitLabel(course: Course, runner: Runner, splitIndex: number): string {
  const distanceM = course.cumulativeDistancesM?.[splitIndex - 1];
  if (distanceM === undefined || hasMissingSplits(course, runner)) return `Split ${splitIndex}`;
  return formatDistance(course.mode, distanceM);
}

export function getSplitLabels(course: Course, runner: Runner): string[] {
  return runner.splits.map((split) => getSplitLabel(course, runner, split.index));
}

/** Returns the mean split, or the time per full lap when laps are unequal. Null without splits. */
export function getAverageSplitMs(course: Course, runner: Runner): number | null {
  if (runner.splits.length === 0) return null;
  const distancesM = getSplitDistancesM(course, runner);
  const lapCount =
    distancesM !== null && course.lapLengthM !== null && !hasEqualLaps(distancesM)
      ? Math.max(...distancesM) / course.lapLengthM
      : runner.splits.length;
  return getLastElapsedMs(runner) / lapCount;
}

/** Returns "4:57 /mi", or null when the covered distance is unknown. */
export function formatPace(course: Course, runner: Runner, unit: PaceUnit): string | null {
  const coveredM = getSplitDistancesM(course, runner)?.at(-1);
  if (coveredM === undefined) return null;
  const { distanceM, suffix } = PACE_UNITS[unit];
  const paceMs = (getLastElapsedMs(runner) * distanceM) / coveredM;
  return `${formatWholeSeconds(Math.round(paceMs / SECOND_MS) * SECOND_MS)} ${suffix}`;
}

/** Returns "3 of 4 splits recorded", or null when none is missing. */
export function describeMissingSplits(course: Course, runner: Runner): string | null {
  if (!hasMissingSplits(course, runner)) return null;
  return `${runner.splits.length} of ${course.totalLaps} splits recorded`;
}
