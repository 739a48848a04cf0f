import type { ReactNode } from 'react';

import { FileImportScreen } from '@/components/FileImportScreen';
import { getNewContent } from '@/database/backupRepository';
import { assertBackupSize, parseBackup } from '@/domain/backup/backup';
import { useRuntime } from '@/hooks/useRuntime';

import { BackupPreview, type BackupComparison } from './BackupPreview';

export function BackupImportScreen(): ReactNode {
  const { database } = useRuntime();

  async function compareBackup(bytes: Uint8Array): Promise<BackupComparison> {
    const backup = parseBackup(bytes);
    return {
      backup,
      newContent: await database.runQuery((connection) => getNewContent(connection, backup)),
    };
  }

  return (
    <FileImportScreen
      title="Import backup"
      prompt="Choose a file that was made with Export backup."
      reader={{ assertSize: assertBackupSize, parseBytes: compareBackup }}
      renderPreview={(picked) => <BackupPreview {...picked} />}
    />
  );
}
