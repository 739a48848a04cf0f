import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import { AthleteFormSheet } from '@/components/AthleteFormSheet';
import { getAthleteRowProps } from '@/components/athleteRowProps';
import { NoAthleteMatches } from '@/components/NoAthleteMatches';
import { Button, IconButton, TextButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { Screen, ScreenList, ScreenScroll, ScreenToolbar } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionLabel } from '@/components/ui/Section';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { showToast } from '@/components/ui/Toast';
import { useItemActions } from '@/components/useItemActions';
import { saveAthletes } from '@/database/athleteRepository';
import {
  createAthlete,
  searchAthletes,
  type Athlete,
  type AthleteDetails,
} from '@/domain/roster/athlete';
import { formatCount } from '@/domain/text';
import { useAthletes } from '@/hooks/queries';
import { useTransaction } from '@/hooks/useTransaction';
import { useServices } from '@/services/services';

import { SampleFile } from './SampleFile';

function openImport(): void {
  router.navigate('/roster-import');
}

function AthleteList({ athletes }: { athletes: Athlete[] }): ReactNode {
  const { getItemActions, deleteDialog } = useItemActions();
  const [searchText, setSearchText] = useState('');
  const matches = searchAthletes(athletes, searchText);

  function renderAthlete({ item: athlete }: { item: Athlete }): ReactElement {
    return (
      <SwipeRow
        {...getAthleteRowProps(athlete)}
        actions={getItemActions({ kind: 'athlete', id: athlete.id, name: athlete.name })}
        onPress={() => router.navigate(`/athlete/${athlete.id}`)}
      />
    );
  }

  return (
    <>
      <ScreenToolbar>
        <SearchField label="Search athletes" value={searchText} onChangeText={setSearchText} />
        <SectionLabel title={formatCount(matches.length, 'athlete')} />
      </ScreenToolbar>
      <ScreenList
        bottomEdge="tabBar"
        data={matches}
        renderItem={renderAthlete}
        ListEmptyComponent={NoAthleteMatches}
      />
      {deleteDialog}
    </>
  );
}

export function RosterScreen(): ReactNode {
  const query = useAthletes();
  const runTransaction = useTransaction();
  const { clock, createId } = useServices();
  const [isAdding, setIsAdding] = useState(false);
  const athletes = query.data?.filter((athlete) => !athlete.archived) ?? [];

  async function addAthlete(details: AthleteDetails): Promise<void> {
    await runTransaction((connection) =>
      saveAthletes(connection, [createAthlete(details, clock.getEpochMs(), createId())]),
    );
    showToast({ tone: 'success', message: `Added ${details.name}` });
  }

  return (
    <Screen>
      <TabHeader title="Roster">
        {athletes.length > 0 && <TextButton label="Import CSV" onPress={openImport} />}
        {athletes.length > 0 && (
          <IconButton
            icon="person-add"
            label="Add athlete"
            color="accentText"
            onPress={() => setIsAdding(true)}
          />
        )}
      </TabHeader>
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data && athletes.length === 0 && (
        <ScreenScroll bottomEdge="tabBar">
          <EmptyState
            icon="people"
            title="Build your roster"
            message="Import a file like this. Only the name is required."
          >
            <SampleFile />
            <Button label="Import CSV" icon="document-text" onPress={openImport} />
            <Button label="Add athlete" variant="secondary" onPress={() => setIsAdding(true)} />
          </EmptyState>
        </ScreenScroll>
      )}
      {athletes.length > 0 && <AthleteList athletes={athletes} />}
      {isAdding && <AthleteFormSheet onSubmit={addAthlete} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
