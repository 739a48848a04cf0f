import {
  getLapLengthsM,
  hasEqualLaps,
  KILOMETER_M,
  MILE_M,
  roundToMillimeters,
  type Course,
  type RaceMode,
} from './course';
import { findPreset } from './presets';
import { getItem } from '../collections';
import { formatCount } from '../text';

export const MODE_NAMES: Record<RaceMode, string> = {
  xc: 'Cross Country',
  indoor: 'Indoor Track',
  outdoor: 'Outdoor Track',
};

export const SHORT_MODE_NAMES: Record<RaceMode, string> = {
  xc: 'XC',
  indoor: 'Indoor',
  outdoor: 'Outdoor',
};

/** Returns "400 m" on a track. Cross country uses "2 mi" or "3K" for half-unit multiples. */
export function formatDistance(mode: RaceMode, distanceM: number): string {
  if (mode === 'xc') {
    const mileCount = Math.round((distanceM / MILE_M) * 2) / 2;
    if (roundToMillimeters(mileCount * MILE_M) === distanceM) return `${mileCount} mi`;
    if (distanceM >= KILOMETER_M && distanceM % 500 === 0) return `${distanceM / KILOMETER_M}K`;
  }
  return `${Math.round(distanceM)} m`;
}

/** Returns the name of the event over `distanceM`, such as "Mile", "5K" or "2000 m". */
export function getDistanceName(mode: RaceMode, distanceM: number): string {
  return findPreset(mode, distanceM)?.name ?? formatDistance(mode, distanceM);
}

/** Returns "8 laps", "3 checkpoints" or "Open checkpoints". */
export function describeLapCount({ mode, totalLaps }: Course): string {
  if (totalLaps === null) return 'Open checkpoints';
  return formatCount(totalLaps, mode === 'xc' ? 'checkpoint' : 'lap');
}

/** Returns "4 × 400 m", "1500 m" or "3 checkpoints". */
export function describeCourse(course: Course): string {
  const { mode, cumulativeDistancesM: distancesM } = course;
  if (mode === 'xc' || distancesM === null) return describeLapCount(course);
  return hasEqualLaps(distancesM) && distancesM.length > 1
    ? describeLaps(getLapLengthsM(distancesM))
    : getDistanceName(mode, Math.max(...distancesM));
}

function describeLaps(equalLengthsM: number[]): string {
  return `${equalLengthsM.length} × ${Math.round(getItem(equalLengthsM, 0))} m`;
}

/** Returns where the splits are taken, such as "1500 m: first split at 300 m, then 3 × 400 m". */
export function describeSplitPlan(course: Course): string {
  const { mode, totalLaps, lapLengthM, cumulativeDistancesM: distancesM } = course;
  if (totalLaps === null) {
    return 'Tap SPLIT wherever you see a runner. Only FINISH ends their race.';
  }
  if (distancesM === null) {
    return `${describeLapCount(course)} of unknown length. The last is the finish.`;
  }

  const name = getDistanceName(mode, Math.max(...distancesM));
  if (distancesM.length === 1) return `${name}: finish time only`;
  if (mode === 'xc') {
    const checkpoints = distancesM.slice(0, -1).map((distanceM) => formatDistance(mode, distanceM));
    return `${name}: splits at ${checkpoints.join(', ')} and the finish`;
  }

  const lengthsM = getLapLengthsM(distancesM);
  if (hasEqualLaps(distancesM)) return `${name}: ${describeLaps(lengthsM)}`;
  if (lengthsM[0] === lapLengthM) {
    const lastLap = formatDistance(mode, getItem(lengthsM, lengthsM.length - 1));
    return `${name}: ${describeLaps(lengthsM.slice(0, -1))}, then ${lastLap} to the finish`;
  }
  const firstLap = formatDistance(mode, getItem(lengthsM, 0));
  return `${name}: first split at ${firstLap}, then ${describeLaps(lengthsM.slice(1))}`;
}

/** Returns the name of a race whose event name was left empty. */
export function getDefaultEventName({ mode, cumulativeDistancesM }: Course): string {
  return cumulativeDistancesM
    ? getDistanceName(mode, Math.max(...cumulativeDistancesM))
    : MODE_NAMES[mode];
}
