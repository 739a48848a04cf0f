import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getItem } from '@/domain/collections';
import type { Race, Runner } from '@/domain/race/types';
import { groupSplits } from '@/domain/results/splitGroups';
import { formatTime, HOUR_MS } from '@/domain/time/formatTime';
import { SPACING } from '@/themes/metrics';

/** The field of a split that Results shows. */
export type SplitView = 'splitMs' | 'elapsedMs';

const MIN_WIDTH_FOR_LARGE_TIMES = 375;
const MAX_FONT_SCALE_FOR_FOUR_COLUMNS = 1.1;

interface SplitGridProps {
  race: Race;
  runner: Runner;
  splitView: SplitView;
}

export function SplitGrid({ race, runner, splitView }: SplitGridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const timeSize = width < MIN_WIDTH_FOR_LARGE_TIMES ? 20 : 22;
  const groups = groupSplits(race, runner, 1);
  const hasWideCells =
    fontScale > MAX_FONT_SCALE_FOR_FOUR_COLUMNS ||
    runner.splits.some((split) => split[splitView] >= HOUR_MS);

  return (
    <Row style={styles.grid}>
      {runner.splits.map((split, index) => {
        const { label, isFastest } = getItem(groups, index);
        const time = formatTime(split[splitView]);
        const description = [label, time, isFastest && 'fastest', split.isEdited && 'edited'];
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={description.filter(Boolean).join(', ')}
            style={hasWideCells ? styles.wideCell : styles.cell}
          >
            <Row gap="xs">
              <Text variant="badge" color="textMuted" maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
              {isFastest && <Icon name="flash" size={10} color="success" />}
              {split.isEdited && <Icon name="create" size={11} color="accentText" />}
            </Row>
            <Text variant="metric" size={timeSize} color={isFastest ? 'success' : 'textPrimary'}>
              {time}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', rowGap: SPACING.sm },
  cell: { width: '24.9%' },
  wideCell: { width: '33.3%' },
});
