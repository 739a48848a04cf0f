import dayjs from 'dayjs';
import durationPlugin from 'dayjs/plugin/duration';

dayjs.extend(durationPlugin);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export function roundToHundredths(timeMs: number): number {
  return Math.round(timeMs / 10) * 10;
}

function formatHundredths(roundedMs: number): string {
  return String((roundedMs % SECOND_MS) / 10).padStart(2, '0');
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. Drops the fraction of a second. */
export function formatWholeSeconds(timeMs: number): string {
  const duration = dayjs.duration(timeMs);
  const hourCount = Math.floor(duration.asHours());
  return hourCount > 0 ? `${hourCount}:${duration.format('mm:ss')}` : duration.format('m:ss');
}

/** Returns `m:ss.00`, or `h:mm:ss.00` from one hour. */
export function formatTime(timeMs: number): string {
  const roundedMs = roundToHundredths(timeMs);
  return `${formatWholeSeconds(roundedMs)}.${formatHundredths(roundedMs)}`;
}

/** Returns `formatTime(timeMs)` without a fraction of `.00`. */
export function formatShortTime(timeMs: number): string {
  return formatTime(timeMs).replace(/\.00$/, '');
}

/** Returns `m:ss.00`, with minutes that continue past 59. */
export function formatCsvTime(timeMs: number): string {
  const roundedMs = roundToHundredths(timeMs);
  const duration = dayjs.duration(roundedMs);
  return `${Math.floor(duration.asMinutes())}:${duration.format('ss')}.${formatHundredths(roundedMs)}`;
}

/** Returns the magnitude of `differenceMs` as "3.3 s", or as `m:ss` from one minute. */
export function formatDifference(differenceMs: number): string {
  const roundedMs = Math.round(Math.abs(differenceMs) / 100) * 100;
  return roundedMs < MINUTE_MS
    ? `${(roundedMs / SECOND_MS).toFixed(1)} s`
    : formatWholeSeconds(roundedMs);
}
