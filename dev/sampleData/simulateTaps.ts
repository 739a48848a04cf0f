import { getLapLengthsM, type Course } from '@/domain/course/course';

/** Returns a repeatable number between -1 and 1 for `seed`. */
export function getNoise(seed: number): number {
  return (Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;
}

/** Returns believable tap times at about `msPer400M`: a quick start, a slower middle, and a kick. */
export function simulateTaps(course: Course, msPer400M: number, seed: number): number[] {
  const lapLengthsM = getLapLengthsM(course.cumulativeDistancesM ?? []);
  const fade = 0.05 * getNoise(seed);
  let elapsedMs = 0;
  return lapLengthsM.map((lengthM, index) => {
    const progress = (index + 0.5) / lapLengthsM.length;
    const shape = 0.04 * Math.sin(progress * Math.PI) + fade * (progress - 0.5);
    elapsedMs +=
      (msPer400M * (0.975 + shape + 0.008 * getNoise(seed * 100 + index)) * lengthM) / 400;
    return elapsedMs;
  });
}
