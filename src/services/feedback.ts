export interface Speech {
  /** Starts the speech engine, so that the first call is not late. */
  prepare(): void;
  /** Queues `text` and returns at once. It never throws. */
  speak(text: string, rate: number): void;
  /** Stops the current text and clears the queue. */
  stop(): void;
}

export type HapticPattern = 'start' | 'split' | 'finish' | 'undo';

export interface Haptics {
  /** Returns at once. It never throws. */
  play(pattern: HapticPattern): void;
}
