import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GoalBadge } from '@/components/GoalBadge';
import { LaneBadge } from '@/components/LaneBadge';
import { CLASSIFICATION_TONES } from '@/components/raceAppearance';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { flexStyles, Row } from '@/components/ui/Flex';
import { Chevron } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CLASSIFICATION_NAMES, describeClassification } from '@/domain/pace/classification';
import type { Race, Runner } from '@/domain/race/types';
import {
  describeMissingSplits,
  formatFinalTime,
  formatPace,
  getAverageSplitMs,
} from '@/domain/results/runnerResult';
import { formatTime } from '@/domain/time/formatTime';
import { useSettings } from '@/hooks/useRuntime';
import { MIN_TARGET_SIZE, SPACING } from '@/themes/metrics';

import { SplitGrid, type SplitView } from './SplitGrid';

interface RunnerResultCardProps {
  race: Race;
  runner: Runner;
  splitView: SplitView;
  isRecord: boolean;
  onPress(): void;
}

function Summary({ race, runner }: { race: Race; runner: Runner }): ReactNode {
  const { classification } = runner;
  const averageMs = getAverageSplitMs(race, runner);
  const pace = formatPace(race, runner, useSettings().paceUnit);
  const missingSplits = describeMissingSplits(race, runner);
  const figures =
    averageMs === null ? ['No splits recorded'] : [`Avg ${formatTime(averageMs)}`, pace];
  return (
    <Row gap="sm" justify="space-between" style={flexStyles.wrap}>
      <Text variant="caption" color="textSecondary">
        {figures.filter(Boolean).join(' · ')}
      </Text>
      <Row gap="xs" style={[flexStyles.wrap, flexStyles.shrink]}>
        {missingSplits !== null && <Badge text={missingSplits} tone="accent" />}
        {runner.hasOfficialTime && <Badge text="Official" label="Official time" />}
        <GoalBadge course={race} runner={runner} />
        {classification && (
          <Badge
            text={CLASSIFICATION_NAMES[classification]}
            label={describeClassification(classification)}
            tone={CLASSIFICATION_TONES[classification]}
          />
        )}
      </Row>
    </Row>
  );
}

export function RunnerResultCard({
  race,
  runner,
  splitView,
  isRecord,
  onPress,
}: RunnerResultCardProps): ReactNode {
  const finalTime = formatFinalTime(runner.finishMs);
  return (
    <Card testID={`result-${runner.lane}`} style={styles.card}>
      <Touchable
        label={`${runner.displayName}, ${finalTime}${isRecord ? ', personal record' : ''}`}
        accessibilityHint="Share or correct this result"
        style={styles.header}
        onPress={onPress}
      >
        <LaneBadge lane={runner.lane} />
        <Row gap="sm" style={flexStyles.fill}>
          <Text variant="rowTitle" numberOfLines={2} style={flexStyles.shrink}>
            {runner.displayName}
          </Text>
          {isRecord && <Badge text="PR" tone="record" />}
        </Row>
        <Text
          variant="metric"
          size={32}
          color={runner.finishMs === null ? 'textMuted' : 'textPrimary'}
        >
          {finalTime}
        </Text>
        <Chevron />
      </Touchable>
      {runner.splits.length > 0 && <SplitGrid race={race} runner={runner} splitView={splitView} />}
      <Summary race={race} runner={runner} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: 14 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    marginRight: -SPACING.xs,
  },
});
