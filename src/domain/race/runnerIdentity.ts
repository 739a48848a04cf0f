import { InputError } from '../InputError';
import { getRunner, replaceRunner } from './race';
import { validateNewRunner } from './runnerEntries';
import type { Race } from './types';
import type { Athlete } from '../roster/athlete';

export function renameRunner(race: Race, runnerId: string, displayName: string): Race {
  const error = validateNewRunner(
    displayName,
    race.runners.filter(({ id }) => id !== runnerId),
  );
  if (error !== null) throw new InputError(error);
  return replaceRunner(race, { ...getRunner(race, runnerId), displayName });
}

/** Makes a typed runner's result count for `athlete`, under the athlete's name. */
export function linkAthlete(race: Race, runnerId: string, athlete: Athlete): Race {
  if (race.runners.some((runner) => runner.athleteId === athlete.id)) {
    throw new InputError(`${athlete.name} is already in this race.`);
  }
  return replaceRunner(race, {
    ...getRunner(race, runnerId),
    athleteId: athlete.id,
    displayName: athlete.name,
  });
}
