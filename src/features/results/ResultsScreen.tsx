import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, TextButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { hasEnded } from '@/domain/race/race';
import { useRace } from '@/hooks/queries';

import { RaceOptions } from './RaceOptions';
import { RaceResults } from './RaceResults';

function openHistory(): void {
  router.dismissTo('/history');
}

export function ResultsScreen(): ReactNode {
  const { raceId } = useLocalSearchParams<{ raceId: string }>();
  const query = useRace(raceId);
  const race = query.data && hasEnded(query.data) ? query.data : null;
  return (
    <Screen>
      <StackHeader title="Results">
        {race && <RaceOptions race={race} />}
        <TextButton label="Done" onPress={openHistory} />
      </StackHeader>
      <QueryView query={query}>
        {() =>
          race ? (
            <RaceResults race={race} />
          ) : (
            <EmptyState
              icon="flag"
              title="No results"
              message="This race has been deleted or is still running."
            >
              <Button label="Go to History" onPress={openHistory} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
