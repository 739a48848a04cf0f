import { describeMissingSplits, formatFinalTime, sortByResult } from './runnerResult';
import { describeCourse, MODE_NAMES } from '../course/describeCourse';
import { describeClassification } from '../pace/classification';
import { getRaceEpochMs } from '../race/race';
import type { Race, Runner } from '../race/types';
import { formatDate } from '../time/formatDate';
import { formatTime } from '../time/formatTime';

/** Returns "May 1, 2027 · Outdoor Track · 4 × 400 m". */
export function describeRace(race: Race): string {
  const date = formatDate(getRaceEpochMs(race), 'full');
  return `${date} · ${MODE_NAMES[race.mode]} · ${describeCourse(race)}`;
}

function summarizeRunner(race: Race, runner: Runner): string {
  const { displayName, finishMs, classification, splits } = runner;
  const splitTimes = splits.map((split) => formatTime(split.splitMs));
  return [
    `${displayName}: ${formatFinalTime(finishMs)}`,
    splits.length > 0 && `Splits: ${splitTimes.join(', ')}`,
    describeMissingSplits(race, runner),
    classification && describeClassification(classification),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Returns the results as plain text that needs no monospaced font. */
export function createTextSummary(race: Race): string {
  return [
    `${race.eventName}\n${describeRace(race)}`,
    ...sortByResult(race).map((runner) => summarizeRunner(race, runner)),
    'Hand timed with Bell Lap',
  ].join('\n\n');
}

export function createMailSubject(race: Race): string {
  return `${race.eventName} results, ${formatDate(getRaceEpochMs(race), 'full')}`;
}
