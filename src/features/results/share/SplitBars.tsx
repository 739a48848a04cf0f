import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { Column, flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { clampValue, splitIntoChunks } from '@/domain/collections';
import type { SplitGroup } from '@/domain/results/splitGroups';
import { formatTime } from '@/domain/time/formatTime';
import { createThemedStyles } from '@/themes/ThemeContext';
import { fitCommonFontSize } from '@/themes/typography';

const AREA_HEIGHT = 200;
const MAX_ROW_HEIGHT = 52;
const MAX_SINGLE_COLUMN_ROWS = 6;
const SINGLE_COLUMN_SIZES = { labelWidth: 76, labelSize: 22, timeWidth: 96, timeSize: 28 };
const DOUBLE_COLUMN_SIZES = { labelWidth: 66, labelSize: 18, timeWidth: 78, timeSize: 24 };
/** Paces differ by a few percent, so each percent slower shortens a bar by this many percent. */
const BAR_SCALE_FACTOR = 4;
const MIN_BAR_RATIO = 0.2;

/** A bar for each group of splits. A faster pace gives a longer bar. */
export function SplitBars({ groups }: { groups: SplitGroup[] }): ReactNode {
  const styles = useStyles();
  const isSingleColumn = groups.length <= MAX_SINGLE_COLUMN_ROWS;
  const rowCount = isSingleColumn ? groups.length : Math.ceil(groups.length / 2);
  const { labelWidth, labelSize, timeWidth, timeSize } = isSingleColumn
    ? SINGLE_COLUMN_SIZES
    : DOUBLE_COLUMN_SIZES;
  const fittedLabelSize = fitCommonFontSize(
    groups.map(({ label }) => label),
    labelWidth,
    labelSize,
  );
  const fastestPace = Math.min(...groups.map((group) => group.pace));

  function renderBar({ label, timeMs, pace }: SplitGroup): ReactNode {
    const widthRatio = clampValue(
      1 - (pace / fastestPace - 1) * BAR_SCALE_FACTOR,
      MIN_BAR_RATIO,
      1,
    );
    return (
      <Row
        key={label}
        gap="xs"
        style={{ height: Math.min(MAX_ROW_HEIGHT, AREA_HEIGHT / rowCount) }}
      >
        <Text
          variant="metric"
          size={fittedLabelSize}
          color="textSecondary"
          style={{ width: labelWidth }}
        >
          {label}
        </Text>
        <View style={styles.barArea}>
          <View
            style={[
              styles.bar,
              pace === fastestPace && styles.fastestBar,
              { width: `${widthRatio * 100}%` },
            ]}
          />
        </View>
        <FittedText
          variant="metric"
          size={timeSize}
          maxWidth={timeWidth}
          align="right"
          style={{ width: timeWidth }}
        >
          {formatTime(timeMs)}
        </FittedText>
      </Row>
    );
  }

  return (
    <Row gap="xl" align="flex-start">
      {splitIntoChunks(groups, rowCount).map((columnGroups, index) => (
        <Column key={index} style={flexStyles.fill}>
          {columnGroups.map(renderBar)}
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  barArea: { flex: 1, height: '56%' },
  bar: { height: '100%', borderRadius: 7, backgroundColor: colors.accentText, opacity: 0.36 },
  fastestBar: { backgroundColor: colors.accent, opacity: 1 },
}));
