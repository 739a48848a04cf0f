import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { getAthleteRowProps } from '@/components/athleteRowProps';
import { getRaceRowProps } from '@/components/raceRowProps';
import { getTemplateRowProps } from '@/components/templateRowProps';
import { Button, TextButton } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Flex';
import { StackHeader } from '@/components/ui/Header';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/Section';
import { useItemActions } from '@/components/useItemActions';
import { readArchive, type Archive, type ItemKind } from '@/database/archiveRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useItemWrites, type StoredItem } from '@/hooks/useItemWrites';
import { showWriteError } from '@/hooks/useTransaction';

interface ArchivedItem extends StoredItem {
  row: ListRowProps;
}

const SECTION_TITLES: Record<ItemKind, string> = {
  race: 'Races',
  template: 'Templates',
  athlete: 'Athletes',
};

function createItem(kind: ItemKind, id: string, row: ListRowProps): ArchivedItem {
  return { kind, id, name: row.title, row };
}

function ArchiveList({ archive }: { archive: Archive }): ReactNode {
  const { restoreItem } = useItemWrites();
  const { requestDeletion, deleteDialog } = useItemActions();
  const items = [
    ...archive.races.map((race) => createItem('race', race.id, getRaceRowProps(race))),
    ...archive.templates.map((template) =>
      createItem('template', template.id, getTemplateRowProps(template)),
    ),
    ...archive.athletes.map((athlete) =>
      createItem('athlete', athlete.id, getAthleteRowProps(athlete)),
    ),
  ];

  function renderItem({ item, index }: { item: ArchivedItem; index: number }): ReactElement {
    return (
      <Column gap="sm">
        {item.kind !== items[index - 1]?.kind && <SectionLabel title={SECTION_TITLES[item.kind]} />}
        <RowGroup>
          <ListRow {...item.row} />
          <Row gap="md" justify="space-between">
            <TextButton
              label={`Delete permanently ${item.name}`}
              text="Delete permanently"
              color="danger"
              onPress={() => requestDeletion(item)}
            />
            <TextButton
              label={`Restore ${item.name}`}
              text="Restore"
              color="success"
              onPress={() => restoreItem(item).catch(showWriteError)}
            />
          </Row>
        </RowGroup>
      </Column>
    );
  }

  return (
    <>
      <ScreenList
        bottomEdge="screen"
        data={items}
        renderItem={renderItem}
        ListEmptyComponent={
          <EmptyState
            icon="archive"
            title="Nothing archived"
            message="Swipe a race, template or athlete to archive it. It waits here until you need it."
          >
            <Button
              label="Go to History"
              variant="secondary"
              onPress={() => router.dismissTo('/history')}
            />
          </EmptyState>
        }
      />
      {deleteDialog}
    </>
  );
}

export function RestoreCenterScreen(): ReactNode {
  const query = useDatabaseQuery(['archive'], readArchive);
  return (
    <Screen>
      <StackHeader title="Restore Center" />
      <QueryView query={query}>{(archive) => <ArchiveList archive={archive} />}</QueryView>
    </Screen>
  );
}
