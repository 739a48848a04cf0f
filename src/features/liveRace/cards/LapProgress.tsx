import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLineColor } from '@/components/raceAppearance';
import { Row } from '@/components/ui/Flex';
import { createRange } from '@/domain/collections';
import type { Runner } from '@/domain/race/types';
import { useTheme } from '@/themes/ThemeContext';

const MAX_SEGMENT_COUNT = 25;

interface LapProgressProps {
  runner: Runner;
  totalLaps: number;
}

/** One segment for each lap, or for several laps in a long race. */
export function LapProgress({ runner, totalLaps }: LapProgressProps): ReactNode {
  const theme = useTheme();
  const segmentCount = Math.min(totalLaps, MAX_SEGMENT_COUNT);
  const filledCount = Math.floor((runner.splits.length * segmentCount) / totalLaps);
  return (
    <Row style={styles.row}>
      {createRange(segmentCount).map((index) => {
        const backgroundColor =
          index < filledCount ? getLineColor(theme, runner.lane) : theme.colors.track;
        return <View key={index} style={[styles.segment, { backgroundColor }]} />;
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3 },
  segment: { flex: 1, height: 4, borderRadius: 2 },
});
