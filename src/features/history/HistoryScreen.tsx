import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button, TextButton } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import type { Option } from '@/components/ui/choice';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScreenToolbar } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { ALL_RACES, listRaceSummaries } from '@/database/historyRepository';
import type { RaceMode } from '@/domain/course/course';
import { useLatestRace } from '@/hooks/queries';
import { usePagedQuery } from '@/hooks/useDatabaseQuery';

import { RaceList } from './RaceList';
import { useHistoryExport } from './useHistoryExport';

const MODE_OPTIONS: Option<RaceMode | null>[] = [
  { value: null, label: 'All' },
  { value: 'xc', label: 'Cross Country' },
  { value: 'indoor', label: 'Indoor' },
  { value: 'outdoor', label: 'Outdoor' },
];

export function HistoryScreen(): ReactNode {
  const [filter, setFilter] = useState(ALL_RACES);
  const query = usePagedQuery(['races', filter], (connection, page) =>
    listRaceSummaries(connection, filter, page),
  );
  const hasRaces = useLatestRace().data !== null;
  const { progress, exportFile } = useHistoryExport(filter);

  const emptyState = hasRaces ? (
    <EmptyState
      icon="search"
      title="No matching races"
      message="Try another event, runner or mode."
    >
      <Button label="Show all races" variant="secondary" onPress={() => setFilter(ALL_RACES)} />
    </EmptyState>
  ) : (
    <EmptyState icon="time" title="No races yet" message="Races you time appear here.">
      <Button label="New race" icon="add" onPress={() => router.navigate('/setup')} />
    </EmptyState>
  );

  return (
    <Screen>
      <TabHeader title="History">
        {hasRaces && (
          <TextButton
            label="Export CSV"
            disabled={!query.data?.length || progress !== null}
            onPress={exportFile}
          />
        )}
      </TabHeader>
      {hasRaces && (
        <ScreenToolbar>
          <SearchField
            label="Search events or runners"
            value={filter.searchText}
            onChangeText={(searchText) => setFilter({ ...filter, searchText })}
          />
          <ChipGroup
            label="Mode"
            options={MODE_OPTIONS}
            value={filter.mode}
            onChange={(mode) => setFilter({ ...filter, mode })}
          />
          {progress !== null && <ProgressCard title="Exporting races" progress={progress} />}
        </ScreenToolbar>
      )}
      <QueryView query={query}>
        {(races) => (
          <RaceList races={races} emptyState={emptyState} onEndReached={query.loadNextPage} />
        )}
      </QueryView>
    </Screen>
  );
}
