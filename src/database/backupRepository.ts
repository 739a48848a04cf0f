import type { Backup } from '@/domain/backup/backup';

import { listAthletes, saveAthletes } from './athleteRepository';
import type { Database } from './database';
import { ALL_RACES, ARCHIVED_RACES, listRaceIds } from './historyRepository';
import { mapStoredRaces } from './raceBatches';
import { insertRaces } from './raceRepository';
import { getStoredSettings, saveSettings } from './settingsRepository';
import { findExistingIds, type SqlConnection } from './sql';
import { listTemplates, saveTemplate } from './templateRepository';

export async function readBackup(
  database: Database,
  onProgress?: (progress: number) => void,
): Promise<Backup> {
  const { raceIds, ...content } = await database.runQuery(async (connection) => ({
    athletes: await listAthletes(connection),
    templates: await listTemplates(connection),
    settings: await getStoredSettings(connection),
    raceIds: [
      ...(await listRaceIds(connection, ALL_RACES)),
      ...(await listRaceIds(connection, ARCHIVED_RACES)),
    ],
  }));
  return { ...content, races: await mapStoredRaces(database, raceIds, (race) => race, onProgress) };
}

async function excludeStoredItems<Item extends { id: string }>(
  connection: SqlConnection,
  table: string,
  items: Item[],
): Promise<Item[]> {
  const storedIds = await findExistingIds(
    connection,
    table,
    items.map((item) => item.id),
  );
  return items.filter((item) => !storedIds.has(item.id));
}

/** Returns the items and settings of `backup` that the database does not have. */
export async function getNewContent(connection: SqlConnection, backup: Backup): Promise<Backup> {
  const storedSettings = await getStoredSettings(connection);
  return {
    athletes: await excludeStoredItems(connection, 'athletes', backup.athletes),
    templates: await excludeStoredItems(connection, 'templates', backup.templates),
    races: await excludeStoredItems(connection, 'races', backup.races),
    settings: Object.fromEntries(
      Object.entries(backup.settings).filter(([key]) => !(key in storedSettings)),
    ),
  };
}

/** Adds the new content of `backup`. It removes and overwrites nothing. */
export async function mergeBackup(connection: SqlConnection, backup: Backup): Promise<void> {
  const { athletes, templates, races, settings } = await getNewContent(connection, backup);
  await saveAthletes(connection, athletes);
  for (const template of templates) await saveTemplate(connection, template);
  await insertRaces(connection, races);
  await saveSettings(connection, settings);
}
