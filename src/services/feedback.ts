export interface Speech {
  /** Starts the speech engine, so that the first call is not late. */
  startEngine(): void;
  /** Queues `text` and returns at once. It never throws. */
  speakText(text: string, rate: number): void;
  /** Stops the current text and clears the queue. */
  stopSpeaking(): void;
}

export type HapticPattern = 'start' | 'split' | 'finish' | 'undo';

export interface Haptics {
  /** Returns at once. It never throws. */
  playPattern(pattern: HapticPattern): void;
}
