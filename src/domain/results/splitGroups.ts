import { getItem, splitIntoChunks } from '../collections';
import { getSplitLabels, sortByResult } from './runnerResult';
import type { Course } from '../course/course';
import { getSegments, hasMissingSplits, mergeSegments } from '../pace/segments';
import type { Race, Runner } from '../race/types';

/** One split, or consecutive splits condensed into one time. */
export interface SplitGroup {
  label: string;
  timeMs: number;
  /** Time per unit of distance, comparable only within one runner. */
  pace: number;
  isFastest: boolean;
}

const MAX_GROUP_COUNT = 10;
const GROUP_SIZES = [1, 2, 3, 4, 5, 10];

/** Returns how many laps form a group so that no runner has more than 10 groups. */
export function getCondensedGroupSize(race: Race): number {
  const splitCount = Math.max(...race.runners.map((runner) => runner.splits.length));
  const fittingSizes = GROUP_SIZES.filter((size) => splitCount / size <= MAX_GROUP_COUNT);
  return fittingSizes.find((size) => splitCount % size === 0) ?? getItem(fittingSizes, 0);
}

/** Returns the runner's splits in groups of `groupSize`, whose times add up to the elapsed time. */
export function groupSplits(course: Course, runner: Runner, groupSize: number): SplitGroup[] {
  const labels = getSplitLabels(course, runner);
  const arePacesComparable = course.totalLaps !== null && !hasMissingSplits(course, runner);
  const noun = arePacesComparable && course.mode !== 'xc' ? 'Lap' : 'Split';

  const groups = splitIntoChunks(getSegments(course, runner), groupSize).map((segments, index) => {
    const { timeMs, weight } = mergeSegments(segments);
    const firstLap = index * groupSize + 1;
    const lastLap = firstLap + segments.length - 1;
    const rangeLabel =
      firstLap === lastLap ? `${noun} ${firstLap}` : `${noun}s ${firstLap}–${lastLap}`;
    return {
      label: groupSize === 1 ? getItem(labels, index) : rangeLabel,
      timeMs,
      pace: timeMs / weight,
    };
  });

  const paces = groups.map((group) => group.pace);
  const fastestPace = Math.min(...paces);
  const hasFastest = arePacesComparable && fastestPace < Math.max(...paces);
  return groups.map((group) => ({ ...group, isFastest: hasFastest && group.pace === fastestPace }));
}

/** Returns each runner in result order, with their splits in at most 10 groups. */
export function condenseRace(race: Race): { runner: Runner; groups: SplitGroup[] }[] {
  const groupSize = getCondensedGroupSize(race);
  return sortByResult(race).map((runner) => ({
    runner,
    groups: groupSplits(race, runner, groupSize),
  }));
}
