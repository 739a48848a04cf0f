import dayjs from 'dayjs';

const DATE_FORMATS = {
  full: 'MMM D, YYYY',
  day: 'MMM D',
  weekday: 'dddd, MMM D',
  month: 'MMMM YYYY',
  iso: 'YYYY-MM-DD',
};

/** Formats `epochMs` in the device's time zone. */
export function formatDate(epochMs: number, format: keyof typeof DATE_FORMATS): string {
  return dayjs(epochMs).format(DATE_FORMATS[format]);
}
