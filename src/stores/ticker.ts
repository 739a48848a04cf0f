/** Samples one value on one timer for all of its listeners, so that they show the same time. */
export interface Ticker {
  addListener(listener: () => void): () => void;
  getValue(): number;
  /** Samples now, without waiting for the timer. */
  sampleValue(): void;
}

/** About 30 updates a second. It is no multiple of 10, so that the last digit does not repeat. */
const TICK_INTERVAL_MS = 33;

export function createTicker(readValue: () => number): Ticker {
  const listeners = new Set<() => void>();
  let value = readValue();
  let timer: ReturnType<typeof setInterval> | undefined;

  function sampleValue(): void {
    value = readValue();
    listeners.forEach((listener) => listener());
  }

  function addListener(listener: () => void): () => void {
    if (listeners.size === 0) {
      value = readValue();
      timer = setInterval(sampleValue, TICK_INTERVAL_MS);
    }
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) clearInterval(timer);
    };
  }

  return { addListener, sampleValue, getValue: () => value };
}
