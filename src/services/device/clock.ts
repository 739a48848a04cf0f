import type { Clock } from '../clock';

export const deviceClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getEpochMs: () => Date.now(),
};
