import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import type { ListRenderItemInfo } from 'react-native';

import { getRaceRowProps } from '@/components/raceRowProps';
import { Column } from '@/components/ui/Flex';
import { ScreenList } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/Section';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { useItemActions } from '@/components/useItemActions';
import type { RaceSummary } from '@/domain/race/types';
import { formatDate } from '@/domain/time/formatDate';

interface RaceListProps {
  races: RaceSummary[];
  emptyState: ReactElement;
  onEndReached(): void;
}

function getMonth(race: RaceSummary): string {
  return formatDate(race.startEpochMs, 'month');
}

export function RaceList({ races, emptyState, onEndReached }: RaceListProps): ReactNode {
  const { getItemActions, deleteDialog } = useItemActions();

  function renderRace({ item: race, index }: ListRenderItemInfo<RaceSummary>): ReactElement {
    const previousRace = races[index - 1];
    const isFirstOfMonth = !previousRace || getMonth(previousRace) !== getMonth(race);
    return (
      <Column gap="sm">
        {isFirstOfMonth && <SectionLabel title={getMonth(race)} />}
        <SwipeRow
          {...getRaceRowProps(race)}
          actions={getItemActions({ kind: 'race', id: race.id, name: race.eventName })}
          onPress={() => router.navigate(`/results/${race.id}`)}
        />
      </Column>
    );
  }

  return (
    <>
      <ScreenList
        bottomEdge="tabBar"
        data={races}
        renderItem={renderRace}
        ListEmptyComponent={emptyState}
        onEndReached={onEndReached}
      />
      {deleteDialog}
    </>
  );
}
