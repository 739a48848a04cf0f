import type { RaceSummary, Template } from '@/domain/race/types';
import type { Athlete } from '@/domain/roster/athlete';

import { listAthletes } from './athleteRepository';
import { ARCHIVED_RACES, listRaceSummaries } from './historyRepository';
import { deleteRace, updateRace } from './raceRepository';
import type { SqlConnection } from './sql';
import { listTemplates } from './templateRepository';

export interface Archive {
  races: RaceSummary[];
  templates: Template[];
  athletes: Athlete[];
}

export type ItemKind = 'race' | 'template' | 'athlete';

const TABLES = { template: 'templates', athlete: 'athletes' };

/** SQLite reads a negative limit as none. */
const EVERY_ROW = { offset: 0, limit: -1 };

export async function readArchive(connection: SqlConnection): Promise<Archive> {
  return {
    races: await listRaceSummaries(connection, ARCHIVED_RACES, EVERY_ROW),
    templates: (await listTemplates(connection)).filter((template) => template.archived),
    athletes: (await listAthletes(connection)).filter((athlete) => athlete.archived),
  };
}

export async function setArchived(
  connection: SqlConnection,
  kind: ItemKind,
  id: string,
  archived: boolean,
): Promise<void> {
  // Archiving a race also changes its runners' rows.
  if (kind === 'race') return updateRace(connection, id, (race) => ({ ...race, archived }));
  await connection.runAsync(`UPDATE ${TABLES[kind]} SET archived = ? WHERE id = ?`, [
    Number(archived),
    id,
  ]);
}

/** Deleting an athlete keeps their results under `displayName` and removes them from templates. */
export async function deleteItem(
  connection: SqlConnection,
  kind: ItemKind,
  id: string,
): Promise<void> {
  if (kind === 'race') return deleteRace(connection, id);
  await connection.runAsync(`DELETE FROM ${TABLES[kind]} WHERE id = ?`, [id]);
}
