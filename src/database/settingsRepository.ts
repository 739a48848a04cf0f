import type { Settings } from '@/domain/settings';

import { insertRows, type SqlConnection } from './sql';

/** Returns the settings that the user has changed. */
export async function getStoredSettings(connection: SqlConnection): Promise<Partial<Settings>> {
  const rows = await connection.getAllAsync<{ key: string; value: string }>(
    'SELECT key, value FROM settings',
    [],
  );
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export async function saveSettings(
  connection: SqlConnection,
  settings: Partial<Settings>,
): Promise<void> {
  const rows = Object.entries(settings).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }));
  await insertRows(connection, 'settings', rows, 'update');
}
