import type { ReactNode } from 'react';

import { flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { Runner } from '@/domain/race/types';
import { formatTime } from '@/domain/time/formatTime';

/** The splits before the last one. A goal badge beside them leaves room for fewer. */
export function EarlierSplits({ runner }: { runner: Runner }): ReactNode {
  const visibleCount = runner.goalMs === null ? 4 : 2;
  return (
    <Row gap="md" style={flexStyles.fill}>
      {runner.splits.slice(-visibleCount - 1, -1).map((split) => (
        <Text key={split.index} variant="metric" size={18} color="textSecondary">
          {formatTime(split.splitMs)}
        </Text>
      ))}
    </Row>
  );
}
