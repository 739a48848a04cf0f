import { getRaceEpochMs } from '../race/race';
import type { Race, Runner } from '../race/types';
import { truncateText } from '../text';
import { formatDate } from '../time/formatDate';

/** At 4 UTF-8 bytes a character, this leaves room for the date within a 255-byte file name. */
const MAX_TITLE_LENGTH = 58;

/** Returns "title-YYYY-MM-DD.extension", keeping only the letters and digits of `title`. */
export function createFileName(title: string, epochMs: number, extension: string): string {
  const words = truncateText(title, MAX_TITLE_LENGTH).match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu);
  return `${(words ?? ['Race']).join('-')}-${formatDate(epochMs, 'iso')}.${extension}`;
}

export function createRaceFileName(race: Race, extension: string, runner?: Runner): string {
  const title = runner
    ? `${truncateText(runner.displayName, 24)} ${race.eventName}`
    : race.eventName;
  return createFileName(title, getRaceEpochMs(race), extension);
}
