import { createRange } from '../collections';
import { HOUR_MS, SECOND_MS } from '../time/formatTime';

const STEPS_MS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 1800].map((step) => step * SECOND_MS);
const MAX_SECTION_COUNT = 4;

/** Returns evenly spaced round times, ascending, that enclose every value of `timesMs`. */
export function createTimeTicks(timesMs: number[]): number[] {
  const minimumMs = Math.min(...timesMs);
  const maximumMs = Math.max(...timesMs);
  const countSections = (stepMs: number): number =>
    Math.floor(maximumMs / stepMs) + 1 - Math.floor(minimumMs / stepMs);

  const stepMs =
    STEPS_MS.find((candidateMs) => countSections(candidateMs) <= MAX_SECTION_COUNT) ??
    Math.ceil(maximumMs / MAX_SECTION_COUNT / HOUR_MS) * HOUR_MS;
  const firstTickMs = Math.floor(minimumMs / stepMs) * stepMs;
  return createRange(countSections(stepMs) + 1).map((index) => firstTickMs + index * stepMs);
}
