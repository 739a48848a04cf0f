export interface Clock {
  /** The clock of touch events. It ignores date changes, and stops while the device sleeps. */
  getMonotonicMs(): number;
  getEpochMs(): number;
}
