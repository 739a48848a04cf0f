import { getItem } from '../collections';

const UNITS = (
  'zero one two three four five six seven eight nine ten ' +
  'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = 'zero ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const MIN_SECONDS_FOR_MINUTES = 100;

function spellNumber(value: number): string {
  if (value >= 100) return String(value);
  if (value < 20) return getItem(UNITS, value);
  const tens = getItem(TENS, Math.floor(value / 10));
  return value % 10 === 0 ? tens : `${tens}-${getItem(UNITS, value % 10)}`;
}

/** Spells `timeMs` to the nearest tenth. Speech engines would read "4:55" as a time of day. */
export function spellTime(timeMs: number): string {
  const tenthCount = Math.round(timeMs / 100);
  const secondCount = Math.floor(tenthCount / 10);
  const fraction = `point ${spellNumber(tenthCount % 10)}`;
  if (secondCount < MIN_SECONDS_FOR_MINUTES) return `${spellNumber(secondCount)} ${fraction}`;

  const minuteCount = Math.floor(secondCount / 60);
  const minutes = `${spellNumber(minuteCount)} ${minuteCount === 1 ? 'minute' : 'minutes'}`;
  return `${minutes} ${spellNumber(secondCount % 60)} ${fraction}`;
}
