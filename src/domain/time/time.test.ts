import * as fc from 'fast-check';

import { formatCsvTime, formatDifference, formatTime } from './formatTime';
import { parseTime } from './parseTime';

it.each([
  [0, '0:00.00'],
  [295_310, '4:55.31'],
  [59_996, '1:00.00'],
  [3_599_996, '1:00:00.00'],
  [90_061_500, '25:01:01.50'],
])('formats %i ms as %s', (timeMs, expected) => {
  expect(formatTime(timeMs)).toBe(expected);
});

it('continues minutes past 59 in CSV', () => {
  expect(formatCsvTime(3_723_450)).toBe('62:03.45');
});

it.each([
  [-3260, '3.3 s'],
  [59_960, '1:00'],
])('formats a difference of %i ms as %s', (differenceMs, expected) => {
  expect(formatDifference(differenceMs)).toBe(expected);
});

it.each([
  ['4:55.31', 295_310],
  ['4:55', 295_000],
  ['295.3', 295_300],
  [' 4:55,31 ', 295_310],
  ['1:02:03.4', 3_723_400],
  ['62:03.456', 3_723_460],
])('parses %j as %i ms', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

it.each(['', '0', '4:60', '4:5', '-3', '4.55.31', '1e3', '24:00:00'])(
  'refuses to parse %j',
  (text) => {
    expect(parseTime(text)).toBeNull();
  },
);

it('parses every time that it formats', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 8_000_000 }), (hundredths) => {
      expect(parseTime(formatTime(hundredths * 10))).toBe(hundredths * 10);
    }),
  );
});
