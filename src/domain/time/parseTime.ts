import { HOUR_MS, roundToHundredths, SECOND_MS } from './formatTime';

const TIME_PATTERN = /^(\d+(?::[0-5]\d){0,2})(?:[.,](\d{0,3}))?$/;
const MAX_TIME_MS = 24 * HOUR_MS;

/**
 * Parses `4:55.31`, `4:55`, `295.3` or `1:02:03.4`, with a decimal point or comma, into ms.
 * Returns null for any other text, for zero and from 24 hours.
 */
export function parseTime(text: string): number | null {
  const [, wholePart, fraction = ''] = TIME_PATTERN.exec(text.trim()) ?? [];
  if (wholePart === undefined) return null;

  const wholeSeconds = wholePart.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  const timeMs = roundToHundredths(wholeSeconds * SECOND_MS + Number(fraction.padEnd(3, '0')));
  return timeMs > 0 && timeMs < MAX_TIME_MS ? timeMs : null;
}
