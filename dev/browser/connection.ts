import { mergeBackup } from '@/database/backupRepository';
import { openDatabase } from '@/database/database';
import { NewerDatabaseError } from '@/database/migrations';
import type { SqlConnection } from '@/database/sql';
import type { Backup } from '@/domain/backup/backup';
import { openDeviceConnection } from '@/services/device/connection';

import type { PreviewFaults } from './faults';
import { injectFaults } from '../fakes/faultyConnection';
import { createLargeHistory } from '../sampleData/largeHistory';
import { createSeason } from '../sampleData/season';

declare global {
  interface Window {
    /** Data to store before the app starts. Browser tests set it. */
    previewSeed?: Backup;
  }
}

function createSeed(seedName: string | null): Backup | undefined {
  if (seedName === 'season') return createSeason(Date.now());
  if (Number(seedName) > 0) return createLargeHistory(Number(seedName), Date.now());
  return window.previewSeed;
}

export async function openPreviewConnection(
  seedName: string | null,
  faults: PreviewFaults,
): Promise<SqlConnection> {
  if (faults.isDatabaseNewer) throw new NewerDatabaseError('isDatabaseNewer is set');
  const connection = await openDeviceConnection();
  const database = await openDatabase(connection);
  const seed = createSeed(seedName);
  if (seed) await database.runTransaction((transaction) => mergeBackup(transaction, seed));

  return injectFaults(connection, faults);
}
