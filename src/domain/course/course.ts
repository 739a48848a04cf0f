import { getDifferences } from '../collections';

export const RACE_MODES = ['xc', 'indoor', 'outdoor'] as const;
export type RaceMode = (typeof RACE_MODES)[number];

export const MILE_M = 1609.344;
export const KILOMETER_M = 1000;
export const MAX_LAPS = 100;
export const MIN_LAP_LENGTH_M = 50;
export const MAX_LAP_LENGTH_M = 10_000;

export interface Course {
  mode: RaceMode;
  lapLengthM: number | null;
  /** Null when a cross country race leaves its checkpoint count open. */
  totalLaps: number | null;
  /** The distance from the start to each split, or null when no length is known. */
  cumulativeDistancesM: number[] | null;
}

/** Removes floating-point error, so that equal distances compare equal. */
export function roundToMillimeters(distanceM: number): number {
  return Math.round(distanceM * 1000) / 1000;
}

export function getTotalDistanceM(course: Course): number | null {
  return course.cumulativeDistancesM?.at(-1) ?? null;
}

export function getLapLengthsM(cumulativeDistancesM: number[]): number[] {
  return getDifferences(cumulativeDistancesM).map(roundToMillimeters);
}

export function hasEqualLaps(cumulativeDistancesM: number[]): boolean {
  return new Set(getLapLengthsM(cumulativeDistancesM)).size === 1;
}

/** Returns the split count at which a SPLIT is treated as FINISH. */
export function getSplitLimit(course: Course): number {
  return course.totalLaps ?? MAX_LAPS;
}
