import { SAMPLE_EPOCH_MS } from '@dev/sampleData/builders';

/** A clock that moves only when a test moves it. */
export function createFakeClock() {
  let monotonicMs = 5_000_000;
  let epochMs = SAMPLE_EPOCH_MS;
  return {
    getMonotonicMs: () => monotonicMs,
    getEpochMs: () => epochMs,
    advanceTime(durationMs: number) {
      monotonicMs += durationMs;
      epochMs += durationMs;
    },
    /** Moves the wall clock alone, as device sleep or a change of the phone's time does. */
    shiftWallClock(shiftMs: number) {
      epochMs += shiftMs;
    },
  };
}
