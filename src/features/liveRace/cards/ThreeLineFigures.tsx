import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LaneBadge } from '@/components/LaneBadge';
import { Column, flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/themes/metrics';

import type { FiguresProps } from './cardContent';
import { LapProgress } from './LapProgress';
import { RunnerClock } from './RunnerClock';
import { scaleSizes } from './scaleSizes';
import { ShortProjection } from './ShortProjection';
import { StatusLabel } from './StatusLabel';

/** At a scale of 1. */
const SIZES = {
  badge: 20,
  name: 16,
  clock: 16,
  split: 32,
  splitOverlap: 3,
  lapCount: 24,
  projection: 18,
  status: 12,
  minHeightForProgress: 100,
};

export function ThreeLineFigures({ card, name, scale }: FiguresProps): ReactNode {
  const { course, runner, content, height } = card;
  const sizes = scaleSizes(SIZES, scale);

  return (
    <Column justify="space-evenly" style={styles.figures}>
      <Row style={styles.nameRow}>
        <LaneBadge lane={runner.lane} size={sizes.badge} />
        <Text variant="strong" size={sizes.name} numberOfLines={1} style={flexStyles.fill}>
          {name}
        </Text>
        <RunnerClock runner={runner} size={sizes.clock} color="textSecondary" />
      </Row>
      {height >= sizes.minHeightForProgress && <LapProgress course={course} runner={runner} />}
      <Row align="baseline" justify="space-between" style={{ marginVertical: -sizes.splitOverlap }}>
        <Text variant="metric" size={sizes.split}>
          {content.lastSplit}
        </Text>
        <Text variant="metric" size={sizes.lapCount}>
          {content.lapCount}
        </Text>
      </Row>
      <Row justify="space-between" style={{ minHeight: sizes.badge }}>
        <ShortProjection content={content} maxSize={sizes.projection} />
        <StatusLabel status={content.status} size={sizes.status} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { flex: 1, paddingTop: SPACING.xs, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  nameRow: { gap: 6 },
});
