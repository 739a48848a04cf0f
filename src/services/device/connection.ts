import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/database/sql';

export function openDeviceConnection(): Promise<SqlConnection> {
  return openDatabaseAsync('bell-lap.db');
}
