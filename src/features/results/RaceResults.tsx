import { useState, type ReactElement, type ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import type { Option } from '@/components/ui/choice';
import { Column, flexStyles, Row } from '@/components/ui/Flex';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { ScreenList } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { listRecordRunnerIds } from '@/database/recordRepository';
import type { Race, Runner } from '@/domain/race/types';
import { sortByResult } from '@/domain/results/runnerResult';
import { describeRace } from '@/domain/results/textSummary';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { RunnerSheets } from './corrections/RunnerSheets';
import { PaceChartCard } from './PaceChartCard';
import { openRaceAgain } from './RaceOptions';
import { ResumeRaceRow } from './ResumeRaceRow';
import { RunnerResultCard } from './RunnerResultCard';
import { ShareBar } from './share/ShareBar';
import { useRaceSharing } from './share/useRaceSharing';
import type { SplitView } from './SplitGrid';
import { UnsavedRaceWarning } from './UnsavedRaceWarning';

const SPLIT_VIEW_OPTIONS: Option<SplitView>[] = [
  { value: 'splitMs', label: 'Lap' },
  { value: 'elapsedMs', label: 'Cumulative' },
];
/** More than one screen of split cells. Further runners render after the first paint. */
const INITIAL_SPLIT_COUNT = 60;

function RaceTitle({ race }: { race: Race }): ReactNode {
  return (
    <Column>
      <Row gap="sm">
        <Text role="heading" variant="heading" size={32} style={flexStyles.shrink}>
          {race.eventName}
        </Text>
        {race.state === 'stopped' && <Badge text="Stopped" tone="warning" />}
      </Row>
      <Text variant="caption" color="textSecondary">
        {describeRace(race)}
      </Text>
    </Column>
  );
}

export function RaceResults({ race }: { race: Race }): ReactNode {
  const [splitView, setSplitView] = useState<SplitView>('splitMs');
  const [openRunnerId, setOpenRunnerId] = useState<string | null>(null);
  const recordQuery = useDatabaseQuery(['recordRunnerIds', race.id], (connection) =>
    listRecordRunnerIds(connection, race.id),
  );
  const recordRunnerIds = recordQuery.data ?? [];
  const sharing = useRaceSharing(race, recordRunnerIds);
  if (!recordQuery.data) return <QueryPlaceholder query={recordQuery} />;

  function renderRunner({ item: runner }: { item: Runner }): ReactElement {
    return (
      <RunnerResultCard
        race={race}
        runner={runner}
        splitView={splitView}
        isRecord={recordRunnerIds.includes(runner.id)}
        onPress={() => setOpenRunnerId(runner.id)}
      />
    );
  }

  const maxSplitCount = Math.max(1, ...race.runners.map((runner) => runner.splits.length));
  return (
    <>
      <ScreenList
        bottomEdge="footer"
        data={sortByResult(race)}
        renderItem={renderRunner}
        initialNumToRender={Math.ceil(INITIAL_SPLIT_COUNT / maxSplitCount)}
        ListHeaderComponent={
          <Column gap="sm">
            <RaceTitle race={race} />
            <UnsavedRaceWarning />
            <ResumeRaceRow race={race} />
            {maxSplitCount > 1 && (
              <Segments
                label="Split times"
                options={SPLIT_VIEW_OPTIONS}
                value={splitView}
                onChange={setSplitView}
              />
            )}
          </Column>
        }
        ListFooterComponent={
          <Column gap="sm">
            <PaceChartCard race={race} />
            <Button
              label="Race again"
              icon="repeat"
              variant="secondary"
              onPress={() => openRaceAgain(race)}
            />
          </Column>
        }
      />
      <ShareBar race={race} sharing={sharing} />
      {openRunnerId !== null && (
        <RunnerSheets
          race={race}
          runnerId={openRunnerId}
          onShareCard={sharing.shareCard}
          onClose={() => setOpenRunnerId(null)}
        />
      )}
      {sharing.captureHost}
    </>
  );
}
