import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { PressableRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { readBackup } from '@/database/backupRepository';
import { serializeBackup } from '@/domain/backup/backup';
import { useFileExport } from '@/hooks/useFileExport';
import { useRuntime } from '@/hooks/useRuntime';

export function DataSection(): ReactNode {
  const { database } = useRuntime();
  const { progress, exportFile } = useFileExport('Bell Lap backup', 'json', async (onProgress) =>
    serializeBackup(await readBackup(database, onProgress)),
  );

  return (
    <Section title="Your data">
      <RowGroup>
        <PressableRow
          title="Restore Center"
          subtitle="Bring back what you archived"
          leading={<IconTile icon="archive" />}
          onPress={() => router.navigate('/restore')}
        />
        <PressableRow
          title="Export backup"
          subtitle={
            progress === null
              ? 'Everything except videos'
              : `Exporting… ${Math.round(progress * 100)}%`
          }
          leading={<IconTile icon="share" />}
          trailing={progress === null ? undefined : <Spinner />}
          onPress={exportFile}
        />
        <PressableRow
          title="Import backup"
          subtitle="Adds to what is on this phone"
          leading={<IconTile icon="download" />}
          onPress={() => router.navigate('/backup-import')}
        />
      </RowGroup>
    </Section>
  );
}
