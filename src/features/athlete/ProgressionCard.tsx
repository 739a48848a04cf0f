import type { ReactNode } from 'react';

import { TimeChart } from '@/components/TimeChart';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { getItem } from '@/domain/collections';
import { getDistanceName } from '@/domain/course/describeCourse';
import type { RecordProgression } from '@/domain/results/records';
import { formatDate } from '@/domain/time/formatDate';
import { formatDifference, formatTime } from '@/domain/time/formatTime';
import { useTheme } from '@/themes/ThemeContext';

export function ProgressionCard({ record }: { record: RecordProgression }): ReactNode {
  const { colors } = useTheme();
  const title = `${getDistanceName(record.mode, record.distanceM)} progression`;
  const timesMs = record.results.map((result) => result.finishMs);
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
            labels={record.results.map((result) => formatDate(result.startEpochMs, 'day'))}
            lines={[{ color: colors.accentText, thickness: 2.5, timesMs }]}
          />
        ) : (
          <Text color="textSecondary">One more race at this distance starts the chart.</Text>
        )}
      </Column>
    </Card>
  );
}
