import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StackHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { listAthletes } from '@/database/athleteRepository';
import { getRace } from '@/database/raceRepository';
import { listTemplates } from '@/database/templateRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRaceStore } from '@/hooks/useRuntime';

import { SetupForm } from './SetupForm';

/** Opens empty, or with the values of the race discarded in Ready, a past race or a template. */
export function SetupScreen(): ReactNode {
  const { source, raceId, templateId } = useLocalSearchParams<{
    source?: 'discarded';
    raceId?: string;
    templateId?: string;
  }>();
  const discardedSetup = useRaceStore((state) =>
    source === 'discarded' ? state.discardedSetup : null,
  );
  const query = useDatabaseQuery(['setup', raceId, templateId], async (connection) => ({
    athletes: await listAthletes(connection),
    race: raceId ? await getRace(connection, raceId) : null,
    template: (await listTemplates(connection)).find(({ id }) => id === templateId) ?? null,
  }));

  return (
    <Screen>
      <StackHeader title="New race" />
      <QueryView query={query}>
        {({ athletes, race, template }) => (
          <SetupForm
            initialSetup={discardedSetup ?? race ?? template}
            isInitiallyUnsaved={discardedSetup !== null}
            athletes={athletes}
            initialTemplate={template}
          />
        )}
      </QueryView>
    </Screen>
  );
}
