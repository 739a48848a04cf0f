import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { getAthleteRowProps } from '@/components/athleteRowProps';
import type { PickedContent } from '@/components/FileImportScreen';
import { PickedFileRow } from '@/components/PickedFileRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { ScreenFooter, ScreenList } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/Section';
import { StatTile } from '@/components/ui/StatTile';
import { showToast } from '@/components/ui/Toast';
import { saveAthletes } from '@/database/athleteRepository';
import { splitIntoChunks } from '@/domain/collections';
import { MAX_NAME_LENGTH } from '@/domain/names';
import { createAthlete } from '@/domain/roster/athlete';
import type { ExcludedRow, ImportPreview } from '@/domain/roster/importPreview';
import { formatCount, truncateText } from '@/domain/text';
import { useSubmission } from '@/hooks/useSubmission';
import { useTransaction } from '@/hooks/useTransaction';
import { useServices } from '@/services/services';

/** The list renders one card at a time, so 500 rows open as quickly as a few. */
const ROWS_PER_CARD = 10;

interface PreviewCard {
  sectionTitle: string | null;
  rows: ListRowProps[];
}

function getExcludedRowProps(
  { rowNumber, details, reason }: ExcludedRow,
  leading: ReactNode,
): ListRowProps {
  const title = [`Row ${rowNumber}`, truncateText(details.name, MAX_NAME_LENGTH)]
    .filter(Boolean)
    .join(' · ');
  return { title, subtitle: reason, leading };
}

function createSectionCards(title: string, sectionRows: ListRowProps[]): PreviewCard[] {
  return splitIntoChunks(sectionRows, ROWS_PER_CARD).map((rows, index) => ({
    sectionTitle: index === 0 ? title : null,
    rows,
  }));
}

function createCards({ validRows, rejectedRows, skippedRows }: ImportPreview): PreviewCard[] {
  return [
    ...createSectionCards('Not imported', [
      ...rejectedRows.map((row) =>
        getExcludedRowProps(row, <Icon name="close-circle" color="danger" />),
      ),
      ...skippedRows.map((row) => getExcludedRowProps(row, <Icon name="copy" color="warning" />)),
    ]),
    ...createSectionCards(
      'Ready to import',
      validRows.map((row) => getAthleteRowProps(row.details)),
    ),
  ];
}

function renderCard({ item }: { item: PreviewCard }): ReactElement {
  return (
    <Column gap="sm">
      {item.sectionTitle !== null && <SectionLabel title={item.sectionTitle} />}
      <RowGroup>
        {item.rows.map((row, index) => (
          <ListRow key={index} {...row} />
        ))}
      </RowGroup>
    </Column>
  );
}

export function RosterPreview({
  fileName,
  content: preview,
  onPickAnother,
}: PickedContent<ImportPreview>): ReactNode {
  const { validRows, rejectedRows, skippedRows } = preview;
  const { clock, createId } = useServices();
  const runTransaction = useTransaction();
  const { isBusy, errorMessage, submitAction } = useSubmission(() => router.dismissTo('/roster'));
  const athleteCount = formatCount(validRows.length, 'athlete');

  async function importAthletes(): Promise<void> {
    const athletes = validRows.map((row) =>
      createAthlete(row.details, clock.getEpochMs(), createId()),
    );
    await runTransaction((connection) => saveAthletes(connection, athletes));
    showToast({ tone: 'success', message: `Imported ${athleteCount}` });
  }

  const header = (
    <Column gap="sm">
      <PickedFileRow
        fileName={fileName}
        summary={formatCount(validRows.length + rejectedRows.length + skippedRows.length, 'row')}
        onPickAnother={onPickAnother}
      />
      <Row gap="sm" align="stretch">
        <StatTile count={validRows.length} caption="valid" color="success" />
        <StatTile count={rejectedRows.length} caption="rejected" color="danger" />
        <StatTile count={skippedRows.length} caption="skipped" color="warning" />
      </Row>
      {validRows.length === 0 && (
        <EmptyState
          icon="people"
          title="Nothing to import"
          message="This file has no new athletes."
        />
      )}
    </Column>
  );

  return (
    <>
      <ScreenList
        bottomEdge="footer"
        data={createCards(preview)}
        renderItem={renderCard}
        ListHeaderComponent={header}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
      />
      <ScreenFooter>
        <FieldError message={errorMessage} />
        {validRows.length > 0 ? (
          <Button
            label={`Import ${athleteCount}`}
            isBusy={isBusy}
            onPress={() => submitAction(importAthletes)}
          />
        ) : (
          <Button label="Choose another file" onPress={onPickAnother} />
        )}
      </ScreenFooter>
    </>
  );
}
