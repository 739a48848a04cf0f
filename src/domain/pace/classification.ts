import {
  comparePace,
  getSegments,
  hasMissingSplits,
  mergeSegments,
  type PaceChange,
  type RunnerProgress,
} from './segments';
import type { Course } from '../course/course';
import type { Classification } from '../race/types';

export const CLASSIFICATION_NAMES: Record<Classification, string> = {
  negative: 'Negative',
  even: 'Even',
  positive: 'Positive',
};

const CLASSIFICATIONS: Record<PaceChange, Classification> = {
  faster: 'negative',
  steady: 'even',
  slower: 'positive',
};

const MISSED_TAP_RATIO = 1.5;

function hasMissedTap(course: Course, runner: RunnerProgress): boolean {
  const timesMs = runner.splits.map((split) => split.splitMs);
  return (
    hasMissingSplits(course, runner) &&
    Math.max(...timesMs) > MISSED_TAP_RATIO * Math.min(...timesMs)
  );
}

/** Compares the pace of the two halves of a finished race, without the middle of an odd count. */
export function classifyRunner(course: Course, runner: RunnerProgress): Classification | null {
  if (runner.status !== 'finished' || runner.splits.length < 2) return null;
  if (hasMissedTap(course, runner)) return null;

  const segments = getSegments(course, runner);
  const halfCount = Math.floor(segments.length / 2);
  const firstHalf = mergeSegments(segments.slice(0, halfCount));
  const secondHalf = mergeSegments(segments.slice(-halfCount));
  return CLASSIFICATIONS[comparePace(firstHalf, secondHalf)];
}

/** Returns "Negative split", "Even split" or "Positive split". */
export function describeClassification(classification: Classification): string {
  return `${CLASSIFICATION_NAMES[classification]} split`;
}
