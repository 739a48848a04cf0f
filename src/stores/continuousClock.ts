import type { Clock } from '@/services/clock';

/** The monotonic clock plus the time that it missed while the device slept. */
export interface ContinuousClock {
  /** Converts `monotonicMs`, which defaults to now. */
  getContinuousMs(monotonicMs?: number): number;
  setForeground(isForeground: boolean): void;
}

/** The two clocks are read a moment apart, so a smaller difference is noise and not sleep. */
const MIN_SLEEP_MS = 5;

export function createContinuousClock(clock: Clock): ContinuousClock {
  let completedSleepMs = 0;
  /** The wall clock minus the monotonic clock when the app left the foreground. */
  let backgroundOffsetMs: number | null = null;

  function getClockOffsetMs(): number {
    return clock.getEpochMs() - clock.getMonotonicMs();
  }

  function getTotalSleepMs(): number {
    const missedMs = backgroundOffsetMs === null ? 0 : getClockOffsetMs() - backgroundOffsetMs;
    return completedSleepMs + (missedMs >= MIN_SLEEP_MS ? missedMs : 0);
  }

  return {
    getContinuousMs: (monotonicMs = clock.getMonotonicMs()) => monotonicMs + getTotalSleepMs(),
    setForeground(isForeground) {
      completedSleepMs = getTotalSleepMs();
      backgroundOffsetMs = isForeground ? null : getClockOffsetMs();
    },
  };
}
