import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { searchAthletes, type Athlete } from '@/domain/roster/athlete';
import { useAthletes } from '@/hooks/queries';

import { NoAthleteMatches } from './NoAthleteMatches';
import { Divider } from './ui/Card';
import { EmptyState } from './ui/EmptyState';
import { QueryPlaceholder } from './ui/QueryView';
import { SearchField } from './ui/SearchField';

interface AthleteSearchListProps {
  renderAthlete(athlete: Athlete): ReactElement;
}

/** The searchable roster inside a full-height sheet. */
export function AthleteSearchList({ renderAthlete }: AthleteSearchListProps): ReactNode {
  const query = useAthletes();
  const [searchText, setSearchText] = useState('');
  if (!query.data) return <QueryPlaceholder query={query} />;

  const athletes = query.data.filter((athlete) => !athlete.archived);
  if (athletes.length === 0) {
    return (
      <EmptyState
        icon="people"
        title="Your roster is empty"
        message="Add or import athletes on the Roster tab. Until then, typing a runner’s name works too."
      />
    );
  }
  return (
    <>
      <SearchField label="Search athletes" value={searchText} onChangeText={setSearchText} />
      <FlatList
        data={searchAthletes(athletes, searchText)}
        renderItem={({ item }) => renderAthlete(item)}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={NoAthleteMatches}
      />
    </>
  );
}
