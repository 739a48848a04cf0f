import type { ReactNode } from 'react';

import { GOAL_TONES } from '@/components/raceAppearance';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { getGoalStatus, type GoalStatus } from '@/domain/pace/projection';
import { formatDifference } from '@/domain/time/formatTime';
import { TONES } from '@/themes/colors';
import { fitFontSize } from '@/themes/typography';

import type { CardContent } from './cardContent';

const LABEL_RATIO = 0.68;
const GOAL_SIGNS: Record<GoalStatus, string> = { ahead: '−', level: '±', behind: '+' };

interface GoalDifferenceProps {
  differenceMs: number;
  size: number;
}

export function GoalDifference({ differenceMs, size }: GoalDifferenceProps): ReactNode {
  const status = getGoalStatus(differenceMs);
  return (
    <Text variant="metric" size={size} color={TONES[GOAL_TONES[status]].text}>
      {GOAL_SIGNS[status] + formatDifference(differenceMs).replace(' s', '')}
    </Text>
  );
}

interface ShortProjectionProps {
  content: CardContent;
  maxSize: number;
  /** The text shrinks until the projected time fits this width. */
  maxTimeWidth?: number;
}

/** Shows "Proj 10:18.44", or with a goal "10:18.44 −3.3", where minus is ahead of goal pace. */
export function ShortProjection({
  content,
  maxSize,
  maxTimeWidth = Infinity,
}: ShortProjectionProps): ReactNode {
  const { projection, goalDifferenceMs } = content;
  const size = fitFontSize(projection ?? '', maxTimeWidth, maxSize);
  return (
    <Row align="baseline" style={{ gap: size / 4 }}>
      {projection !== null && goalDifferenceMs === null && (
        <Text variant="caption" size={Math.round(size * LABEL_RATIO)} color="textMuted">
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
