import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { GOAL_TONES } from '@/components/raceAppearance';
import { FixedClock, RunningClock } from '@/components/RunningClock';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getGoalStatus, type GoalStatus } from '@/domain/pace/projection';
import type { Runner } from '@/domain/race/types';
import { formatDifference } from '@/domain/time/formatTime';
import { useServices } from '@/services/services';
import { TONES, type ColorName } from '@/themes/colors';

import { describeCard, type CardContent, type CardProps, type CardStatus } from './cardContent';

export const UNDO_ACTION = { name: 'undo', label: 'Undo last tap' };

interface CardBodyProps {
  card: CardProps;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The figures of a standard card. It takes the touches, so that its children are free to change. */
export function CardBody({ card, style, children }: CardBodyProps): ReactNode {
  const { clock } = useServices();
  const { runner, content, actions } = card;
  return (
    <View
      accessible
      role="group"
      aria-label={`${runner.displayName}, ${describeCard(runner, content)}`}
      accessibilityActions={[UNDO_ACTION]}
      onAccessibilityAction={() => actions.undoLastTap(clock.getMonotonicMs())}
      style={[styles.body, style]}
    >
      {children}
    </View>
  );
}

interface RunnerClockProps {
  runner: Runner;
  size: number;
  color: ColorName;
}

/** The running time, until the runner's result replaces it. */
export function RunnerClock({ runner, ...props }: RunnerClockProps): ReactNode {
  if (runner.status === 'waiting') return <FixedClock timeMs={0} {...props} />;
  return runner.status === 'running' && <RunningClock {...props} />;
}

export function StatusLabel({
  status,
  size,
}: {
  status: CardStatus | null;
  size: number;
}): ReactNode {
  if (status === null) return null;
  const color = TONES[status.tone].text;
  return (
    <Row style={styles.status}>
      <Icon name={status.icon} size={size + 1} color={color} />
      <Text variant="badge" size={size} color={color}>
        {status.text}
      </Text>
    </Row>
  );
}

const GOAL_SIGNS: Record<GoalStatus, string> = { ahead: '−', level: '±', behind: '+' };

export function GoalDifference({
  differenceMs,
  size,
}: {
  differenceMs: number;
  size: number;
}): ReactNode {
  const status = getGoalStatus(differenceMs);
  return (
    <Text variant="metric" size={size} color={TONES[GOAL_TONES[status]].text}>
      {GOAL_SIGNS[status] + formatDifference(differenceMs).replace(' s', '')}
    </Text>
  );
}

/** Shows "Proj 10:18.44", or with a goal "10:18.44 −3.3", where minus is ahead of goal pace. */
export function ShortProjection({
  content,
  size,
}: {
  content: CardContent;
  size: number;
}): ReactNode {
  const { projection, goalDifferenceMs } = content;
  return (
    <Row gap="xs" align="baseline">
      {projection !== null && goalDifferenceMs === null && (
        <Text variant="caption" size={Math.round(size * 0.68)} color="textMuted">
          Proj
        </Text>
      )}
      {projection !== null && (
        <Text variant="metric" size={size} color="textSecondary">
          {projection}
        </Text>
      )}
      {goalDifferenceMs !== null && <GoalDifference differenceMs={goalDifferenceMs} size={size} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, pointerEvents: 'box-only' },
  status: { gap: 3 },
});
