import { MAX_RUNNERS, type RunnerEntry } from './types';
import { getNameKey, validateName } from '../names';
import type { Athlete } from '../roster/athlete';
import { normalizeText } from '../text';

export const RUNNER_LIMIT_MESSAGE = `Maximum ${MAX_RUNNERS} runners`;

export function createAthleteEntry(athlete: Athlete): RunnerEntry {
  return { athleteId: athlete.id, displayName: athlete.name, goalMs: null };
}

/** A typed name that is on the roster links to that athlete, so that the result counts for them. */
export function createTypedEntry(name: string, athletes: Athlete[]): RunnerEntry {
  const nameKey = getNameKey(name);
  const athlete = athletes.find((other) => !other.archived && getNameKey(other.name) === nameKey);
  return athlete
    ? createAthleteEntry(athlete)
    : { athleteId: null, displayName: normalizeText(name), goalMs: null };
}

/** Returns why `name` cannot join `entries`, or null when it can. */
export function validateNewRunner(name: string, entries: RunnerEntry[]): string | null {
  if (entries.length >= MAX_RUNNERS) return RUNNER_LIMIT_MESSAGE;
  if (entries.some((entry) => getNameKey(entry.displayName) === getNameKey(name))) {
    return 'That name is already in this race. Add an initial to tell them apart.';
  }
  return validateName(name);
}

/** Drops archived and deleted athletes from saved `entries`, and gives the rest their current names. */
export function refreshEntries(entries: RunnerEntry[], athletes: Athlete[]): RunnerEntry[] {
  return entries.flatMap((entry) => {
    if (entry.athleteId === null) return entry;
    const athlete = athletes.find(({ id }) => id === entry.athleteId);
    return athlete && !athlete.archived ? { ...entry, displayName: athlete.name } : [];
  });
}
