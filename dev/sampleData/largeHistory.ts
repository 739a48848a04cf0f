import type { Backup } from '@/domain/backup/backup';
import { createRange, getItem } from '@/domain/collections';
import { MAX_RUNNERS } from '@/domain/race/types';
import { HOUR_MS } from '@/domain/time/formatTime';

import { buildAthlete, buildData, buildEndedRace, buildEvent } from './builders';
import { getNoise, simulateTaps } from './simulateTaps';

const ATHLETE_COUNT = 80;
const RACE_INTERVAL_MS = 4 * HOUR_MS;
const COURSES = [buildEvent('outdoor', 1600), buildEvent('outdoor', 3200), buildEvent('xc', 5000)];

/** `raceCount` races of 10 runners from a roster of 80, for benchmarks. */
export function createLargeHistory(raceCount: number, nowEpochMs: number): Backup {
  const athletes = createRange(ATHLETE_COUNT).map((index) => buildAthlete(`Athlete ${index + 10}`));
  const races = createRange(raceCount).map((raceIndex) => {
    // Two consecutive races share a course and a heat, so that every athlete has a progression.
    const pairIndex = Math.floor(raceIndex / 2);
    const course = getItem(COURSES, pairIndex % COURSES.length);
    const runners = createRange(MAX_RUNNERS).map((index) => {
      const seed = raceIndex * MAX_RUNNERS + index;
      const athlete = getItem(athletes, (pairIndex * MAX_RUNNERS + index) % ATHLETE_COUNT);
      return { athlete, tapsMs: simulateTaps(course, 80_000 + getNoise(seed + 0.5) * 6000, seed) };
    });
    const startEpochMs = nowEpochMs - (raceIndex + 1) * RACE_INTERVAL_MS;
    return buildEndedRace({
      id: `meet-${raceIndex}`,
      eventName: `Meet ${raceIndex}`,
      course,
      runners,
      startEpochMs,
    });
  });
  return buildData({ athletes, races });
}
