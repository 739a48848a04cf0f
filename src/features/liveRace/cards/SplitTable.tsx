import type { ReactNode } from 'react';
import { View } from 'react-native';

import { flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { createRange } from '@/domain/collections';
import { getSplitLimit, type Course } from '@/domain/course/course';
import type { Runner } from '@/domain/race/types';
import { getSplitLabel } from '@/domain/results/runnerResult';
import { formatTime } from '@/domain/time/formatTime';
import { createThemedStyles } from '@/themes/ThemeContext';

import { NO_VALUE } from './cardContent';

const ROW_HEIGHT = 36;

interface SplitTableProps {
  course: Course;
  runner: Runner;
  maxHeight: number;
}

/** The latest splits with their elapsed times, followed by empty rows for the laps to come. */
export function SplitTable({ course, runner, maxHeight }: SplitTableProps): ReactNode {
  const styles = useStyles();
  const rowCount = Math.min(Math.floor(maxHeight / ROW_HEIGHT), getSplitLimit(course));
  const firstIndex = Math.max(0, runner.splits.length - rowCount);
  return (
    <View>
      {createRange(rowCount).map((rowIndex) => {
        const split = runner.splits[firstIndex + rowIndex];
        return (
          <Row key={rowIndex} style={styles.row}>
            <Text variant="strong" size={13} color="textMuted" style={flexStyles.fill}>
              {getSplitLabel(course, runner, firstIndex + rowIndex + 1)}
            </Text>
            <Text
              variant="metric"
              size={22}
              color={split ? 'textPrimary' : 'textMuted'}
              align="center"
              style={flexStyles.fill}
            >
              {split ? formatTime(split.splitMs) : NO_VALUE}
            </Text>
            <Text
              variant="metric"
              size={22}
              color="textMuted"
              align="right"
              style={flexStyles.fill}
            >
              {split ? formatTime(split.elapsedMs) : NO_VALUE}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { height: ROW_HEIGHT, borderTopWidth: 1, borderTopColor: colors.divider },
}));
