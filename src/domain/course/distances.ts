import { createRange } from '../collections';
import { roundToMillimeters } from './course';

export type PartialLapPosition = 'first' | 'last';

const MIN_PARTIAL_LAP_M = 50;

export function getEqualDistancesM(lapLengthM: number, lapCount: number): number[] {
  return createRange(lapCount).map((index) => roundToMillimeters((index + 1) * lapLengthM));
}

/** A remainder under `minRemainderM` joins a full interval instead of becoming its own split. */
function countSplits(distanceM: number, intervalM: number, minRemainderM: number): number {
  const fullIntervalCount = Math.floor(distanceM / intervalM);
  const remainderM = roundToMillimeters(distanceM - fullIntervalCount * intervalM);
  return Math.max(1, remainderM < minRemainderM ? fullIntervalCount : fullIntervalCount + 1);
}

/** Returns the cumulative split distances of a track event. */
export function getTrackDistancesM(
  distanceM: number,
  lapLengthM: number,
  partialLap: PartialLapPosition,
): number[] {
  const lapCount = countSplits(distanceM, lapLengthM, MIN_PARTIAL_LAP_M);
  if (partialLap === 'last') return [...getEqualDistancesM(lapLengthM, lapCount - 1), distanceM];
  return createRange(lapCount).map((index) =>
    roundToMillimeters(distanceM - (lapCount - 1 - index) * lapLengthM),
  );
}

/** Returns the cross country checkpoints before the finish, every `intervalM` from the start. */
export function getCheckpointsM(distanceM: number, intervalM: number): number[] {
  return getEqualDistancesM(intervalM, countSplits(distanceM, intervalM, intervalM / 4) - 1);
}
