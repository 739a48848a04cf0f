import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { PickedContent } from '@/components/FileImportScreen';
import { PickedFileRow } from '@/components/PickedFileRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StatTile } from '@/components/ui/StatTile';
import { showToast } from '@/components/ui/Toast';
import { mergeBackup } from '@/database/backupRepository';
import type { Backup } from '@/domain/backup/backup';
import { formatCount } from '@/domain/text';
import { useRuntime } from '@/hooks/useRuntime';
import { useSubmission } from '@/hooks/useSubmission';
import { useTransaction } from '@/hooks/useTransaction';

export interface BackupComparison {
  backup: Backup;
  newContent: Backup;
}

function countItems({ races, athletes, templates }: Backup): number {
  return races.length + athletes.length + templates.length;
}

export function BackupPreview({
  fileName,
  content,
  onPickAnother,
}: PickedContent<BackupComparison>): ReactNode {
  const { backup, newContent } = content;
  const { settingsStore } = useRuntime();
  const runTransaction = useTransaction();
  const { isBusy, errorMessage, submitAction } = useSubmission(() => router.dismissTo('/settings'));
  const hasNewContent = countItems(newContent) + Object.keys(newContent.settings).length > 0;

  const storedCount = countItems(backup) - countItems(newContent);

  async function importBackup(): Promise<void> {
    await runTransaction((connection) => mergeBackup(connection, backup));
    await settingsStore.getState().loadSettings();
    showToast({ tone: 'success', message: 'Backup imported' });
  }

  return (
    <>
      <ScreenScroll bottomEdge="footer">
        <PickedFileRow
          fileName={fileName}
          summary={formatCount(countItems(backup), 'item')}
          onPickAnother={onPickAnother}
        />
        <Section title={hasNewContent ? 'New to this phone' : 'Nothing new to import'}>
          <Row gap="sm" align="stretch">
            <StatTile count={newContent.races.length} caption="races" color="success" />
            <StatTile count={newContent.athletes.length} caption="athletes" color="success" />
            <StatTile count={newContent.templates.length} caption="templates" color="success" />
          </Row>
        </Section>
        <RowGroup>
          <ListRow
            title={
              storedCount > 0
                ? `${formatCount(storedCount, 'item')} already here`
                : 'Safe to import'
            }
            subtitle="Nothing on this phone is changed or removed."
            leading={<Icon name="shield-checkmark" color="success" />}
          />
          <ListRow
            title="Settings"
            subtitle="Only those that you have not set here are taken."
            leading={<Icon name="options" color="accentText" />}
          />
          <ListRow
            title="No videos"
            subtitle="Clips stay on the phone that filmed them."
            leading={<Icon name="videocam-off" color="textMuted" />}
          />
        </RowGroup>
      </ScreenScroll>
      <ScreenFooter>
        <FieldError message={errorMessage} />
        {hasNewContent ? (
          <Button label="Import" isBusy={isBusy} onPress={() => submitAction(importBackup)} />
        ) : (
          <Button label="Done" onPress={router.back} />
        )}
      </ScreenFooter>
    </>
  );
}
