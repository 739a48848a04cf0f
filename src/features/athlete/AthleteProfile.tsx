import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { MODE_ICONS } from '@/components/raceAppearance';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, flexStyles, Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { CardRow } from '@/components/ui/ListRow';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { ScreenList } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { listAthleteRaces } from '@/database/recordRepository';
import { describeClassification } from '@/domain/pace/classification';
import type { AthleteRace, RecordProgression } from '@/domain/results/records';
import { formatFinalTime } from '@/domain/results/runnerResult';
import type { Athlete } from '@/domain/roster/athlete';
import { formatCount } from '@/domain/text';
import { formatDate } from '@/domain/time/formatDate';
import { usePagedQuery } from '@/hooks/useDatabaseQuery';

import { PersonalRecords } from './PersonalRecords';

const LONG_NAME_LENGTH = 30;
/** Estimates, from which the first render takes only as many races as fill the screen. */
const HEADER_HEIGHT = 540;
const ROW_HEIGHT = 80;

interface AthleteProfileProps {
  athlete: Athlete;
  raceCount: number;
  records: RecordProgression[];
}

function ProfileHeader({ athlete, raceCount, records }: AthleteProfileProps): ReactNode {
  const details = [
    athlete.team,
    athlete.bibNumber && `#${athlete.bibNumber}`,
    formatCount(raceCount, 'race'),
  ];
  return (
    <Column gap="md">
      <Row gap="lg">
        <Avatar isLarge name={athlete.name} />
        <Column style={flexStyles.fill}>
          <Text
            role="heading"
            variant="heading"
            size={athlete.name.length > LONG_NAME_LENGTH ? 22 : 32}
          >
            {athlete.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      {records.length > 0 && <PersonalRecords records={records} />}
      {raceCount > 0 && <SectionLabel title="Races" />}
    </Column>
  );
}

export function AthleteProfile(props: AthleteProfileProps): ReactNode {
  const { athlete, records } = props;
  const { height } = useWindowDimensions();
  const query = usePagedQuery(['athleteRaces', athlete.id], (connection, page) =>
    listAthleteRaces(connection, athlete.id, page),
  );

  function renderRace({ item: race }: { item: AthleteRace }): ReactElement {
    const isRecord = records.some((record) => record.raceId === race.raceId);
    const details = [
      formatDate(race.startEpochMs, 'full'),
      race.classification && describeClassification(race.classification),
    ];
    return (
      <CardRow
        title={race.eventName}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={
          <IconTile
            icon={isRecord ? 'trophy' : MODE_ICONS[race.mode]}
            tone={isRecord ? 'record' : 'accent'}
          />
        }
        trailing={null}
        value={
          <Text variant="metric" color={isRecord ? 'personalRecord' : 'textPrimary'}>
            {formatFinalTime(race.finishMs)}
          </Text>
        }
        onPress={() => router.navigate(`/results/${race.raceId}`)}
      />
    );
  }

  const emptyState = (
    <EmptyState
      icon="trophy"
      tone="record"
      title="No races yet"
      message="Pick this athlete for a race, and their records appear here."
    >
      <Button label="New race" icon="add" onPress={() => router.navigate('/setup')} />
    </EmptyState>
  );
  return (
    <ScreenList
      bottomEdge="screen"
      data={query.data}
      keyExtractor={(race) => race.raceId}
      renderItem={renderRace}
      initialNumToRender={Math.max(1, Math.ceil((height - HEADER_HEIGHT) / ROW_HEIGHT))}
      ListHeaderComponent={<ProfileHeader {...props} />}
      ListEmptyComponent={query.data ? emptyState : <QueryPlaceholder query={query} />}
      onEndReached={query.loadNextPage}
    />
  );
}
