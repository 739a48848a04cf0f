import { getNameKey, validateName } from '../names';
import { getSearchKey } from '../text';

export interface AthleteDetails {
  name: string;
  team: string | null;
  bibNumber: string | null;
}

export interface Athlete extends AthleteDetails {
  id: string;
  createdAt: string;
  archived: boolean;
}

export function createAthlete(details: AthleteDetails, epochMs: number, id: string): Athlete {
  return { ...details, id, createdAt: new Date(epochMs).toISOString(), archived: false };
}

export function describeDuplicate(existing: Athlete): string {
  return existing.archived
    ? 'Already archived. Restore them from Restore Center.'
    : 'Already on your roster.';
}

/** Returns the message for a `name` that is invalid or used by `otherAthletes`, or null. */
export function validateAthleteName(name: string, otherAthletes: Athlete[]): string | null {
  const nameKey = getNameKey(name);
  const duplicate = otherAthletes.find((athlete) => getNameKey(athlete.name) === nameKey);
  return duplicate ? describeDuplicate(duplicate) : validateName(name);
}

/** Returns the athletes whose name, team or bib number contains `searchText`. */
export function searchAthletes(athletes: Athlete[], searchText: string): Athlete[] {
  const searchKey = getSearchKey(searchText);
  return athletes.filter(({ name, team, bibNumber }) =>
    [name, team, bibNumber].some((field) => getSearchKey(field ?? '').includes(searchKey)),
  );
}
