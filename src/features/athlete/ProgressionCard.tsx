import type { ReactNode } from 'react';

import { TimeChart } from '@/components/TimeChart';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, flexStyles, Row } from '@/components/ui/Flex';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { listEventResults } from '@/database/recordRepository';
import { getItem } from '@/domain/collections';
import { getDistanceName } from '@/domain/course/describeCourse';
import type { RecordEvent } from '@/domain/results/records';
import { formatDate } from '@/domain/time/formatDate';
import { formatDifference, formatTime } from '@/domain/time/formatTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useTheme } from '@/themes/ThemeContext';

const MAX_RESULT_COUNT = 30;

export function ProgressionCard({
  athleteId,
  event,
}: {
  athleteId: string;
  event: RecordEvent;
}): ReactNode {
  const { colors } = useTheme();
  const query = useDatabaseQuery(['progression', athleteId, event], (connection) =>
    listEventResults(connection, athleteId, event, MAX_RESULT_COUNT),
  );
  if (!query.data) return <QueryPlaceholder query={query} />;

  const title = `${getDistanceName(event.mode, event.distanceM)} progression`;
  const timesMs = query.data.map((result) => result.finishMs);
  const hasProgression = timesMs.length > 1;
  const improvementMs = hasProgression
    ? getItem(timesMs, 0) - getItem(timesMs, timesMs.length - 1)
    : 0;
  return (
    <Card>
      <Column gap="sm">
        <Row gap="sm">
          <Text role="heading" variant="label" color="textMuted" style={flexStyles.fill}>
            {title}
          </Text>
          {improvementMs > 0 && (
            <Badge text={`${formatDifference(improvementMs)} faster`} tone="success" />
          )}
        </Row>
        {hasProgression ? (
          <TimeChart
            description={`${title}: ${timesMs.map(formatTime).join(', ')}`}
            labels={query.data.map((result) => formatDate(result.startEpochMs, 'day'))}
            lines={[{ color: colors.accentText, thickness: 2.5, timesMs }]}
          />
        ) : (
          <Text color="textSecondary">One more race at this distance starts the chart.</Text>
        )}
      </Column>
    </Card>
  );
}
