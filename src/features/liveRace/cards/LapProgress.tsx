import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLineColor } from '@/components/raceAppearance';
import { Row } from '@/components/ui/Flex';
import { createRange } from '@/domain/collections';
import type { Course } from '@/domain/course/course';
import type { Runner } from '@/domain/race/types';
import { useTheme } from '@/themes/ThemeContext';

interface LapProgressProps {
  course: Course;
  runner: Runner;
  maxSegmentCount?: number;
}

/** One segment for each lap, or for several laps in a long race. */
export function LapProgress({
  course: { totalLaps },
  runner,
  maxSegmentCount = 25,
}: LapProgressProps): ReactNode {
  const theme = useTheme();
  if (totalLaps === null) return null;
  const segmentCount = Math.min(totalLaps, maxSegmentCount);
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
