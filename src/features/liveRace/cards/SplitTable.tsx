import type { ReactNode } from 'react';
import { View } from 'react-native';

import { flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { createRange } from '@/domain/collections';
import { getSplitLimit } from '@/domain/course/course';
import { getLastElapsedMs } from '@/domain/race/race';
import { getSplitLabel } from '@/domain/results/runnerResult';
import { formatTime } from '@/domain/time/formatTime';
import { createThemedStyles } from '@/themes/ThemeContext';
import { fitFontSize } from '@/themes/typography';

import { NO_VALUE, type CardProps } from './cardContent';

const MIN_ROW_HEIGHT = 33;
const MAX_ROW_HEIGHT = 130;
const MIN_TIME_SIZE = 22;
/** The fraction of the card's width that a time may fill. */
const TIME_WIDTH_RATIO = 0.24;
const LABEL_RATIO = 0.6;

interface SplitTableProps {
  card: CardProps;
  maxHeight: number;
}

/** The latest splits with their elapsed times, followed by empty rows for the laps to come. */
export function SplitTable({ card, maxHeight }: SplitTableProps): ReactNode {
  const { course, runner, width } = card;
  const styles = useStyles();
  const rowCount = Math.min(Math.floor(maxHeight / MIN_ROW_HEIGHT), getSplitLimit(course));
  const height = Math.min(maxHeight / rowCount, MAX_ROW_HEIGHT);
  const timeSize = fitFontSize(
    formatTime(getLastElapsedMs(runner)),
    width * TIME_WIDTH_RATIO,
    Math.max(MIN_TIME_SIZE, height / 2),
  );
  const firstIndex = Math.max(0, runner.splits.length - rowCount);
  return (
    <View>
      {createRange(rowCount).map((rowIndex) => {
        const split = runner.splits[firstIndex + rowIndex];
        return (
          <Row key={rowIndex} style={[styles.row, { height }]}>
            <Text
              variant="strong"
              size={timeSize * LABEL_RATIO}
              color="textMuted"
              style={flexStyles.fill}
            >
              {getSplitLabel(course, runner, firstIndex + rowIndex + 1)}
            </Text>
            <Text
              variant="metric"
              size={timeSize}
              color={split ? 'textPrimary' : 'textMuted'}
              align="center"
              style={flexStyles.fill}
            >
              {split ? formatTime(split.splitMs) : NO_VALUE}
            </Text>
            <Text
              variant="metric"
              size={timeSize}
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
  row: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
