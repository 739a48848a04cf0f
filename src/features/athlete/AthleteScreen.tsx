import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { AthleteFormSheet } from '@/components/AthleteFormSheet';
import { Button, IconButton, TextButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useItemActions } from '@/components/useItemActions';
import { getAthlete, saveAthletes } from '@/database/athleteRepository';
import { countAthleteRaces, listRecordProgressions } from '@/database/recordRepository';
import type { Athlete } from '@/domain/roster/athlete';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useTransaction } from '@/hooks/useTransaction';

import { AthleteProfile } from './AthleteProfile';

function AthleteActions({ athlete }: { athlete: Athlete }): ReactNode {
  const runTransaction = useTransaction();
  const { getItemActions, deleteDialog } = useItemActions(router.back);
  const [openSheet, setOpenSheet] = useState<'edit' | 'menu' | null>(null);
  const { id, name } = athlete;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Athlete options"
        onPress={() => setOpenSheet('menu')}
      />
      <TextButton label="Edit" onPress={() => setOpenSheet('edit')} />
      {openSheet === 'menu' && (
        <MenuSheet
          title={name}
          actions={getItemActions({ kind: 'athlete', id, name })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'edit' && (
        <AthleteFormSheet
          athlete={athlete}
          onSubmit={(details) =>
            runTransaction((connection) => saveAthletes(connection, [{ ...athlete, ...details }]))
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
      {deleteDialog}
    </>
  );
}

export function AthleteScreen(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const query = useDatabaseQuery(['athlete', athleteId], async (connection) => ({
    athlete: await getAthlete(connection, athleteId),
    raceCount: await countAthleteRaces(connection, athleteId),
    records: await listRecordProgressions(connection, athleteId),
  }));

  return (
    <Screen>
      <StackHeader title="Athlete">
        {query.data?.athlete && <AthleteActions athlete={query.data.athlete} />}
      </StackHeader>
      <QueryView query={query}>
        {({ athlete, ...results }) =>
          athlete ? (
            <AthleteProfile athlete={athlete} {...results} />
          ) : (
            <EmptyState
              icon="person"
              title="Athlete not found"
              message="They are no longer on your roster."
            >
              <Button label="Go to Roster" onPress={() => router.dismissTo('/roster')} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
