import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LaneBadge } from '@/components/LaneBadge';
import { FittedText } from '@/components/ui/FittedText';
import { Column, flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/themes/metrics';

import type { FiguresProps } from './cardContent';
import { RunnerClock } from './RunnerClock';
import { scaleSizes } from './scaleSizes';
import { ShortProjection } from './ShortProjection';
import { StatusLabel } from './StatusLabel';

/** At a scale of 1. */
const SIZES = {
  badge: 20,
  name: 14,
  clock: 16,
  split: 22,
  splitWidth: 74,
  projection: 15,
  projectionWidth: 58,
  status: 11,
};

export function TwoLineFigures({
  card,
  name,
  scale,
  hasStatusIcon,
}: FiguresProps & { hasStatusIcon: boolean }): ReactNode {
  const { runner, content } = card;
  const sizes = scaleSizes(SIZES, scale);

  return (
    <Column justify="center" style={styles.figures}>
      <Row style={styles.nameRow}>
        <LaneBadge lane={runner.lane} size={sizes.badge} />
        <Text variant="strong" size={sizes.name} numberOfLines={1} style={flexStyles.fill}>
          {name}
        </Text>
        <Text variant="metric" size={sizes.clock}>
          {content.lapCount}
        </Text>
        <RunnerClock runner={runner} size={sizes.clock} color="textSecondary" />
      </Row>
      <Row gap="sm">
        <FittedText variant="metric" size={sizes.split} maxWidth={sizes.splitWidth}>
          {content.lastSplit}
        </FittedText>
        <Row justify="space-between" style={flexStyles.fill}>
          <ShortProjection
            content={content}
            maxSize={sizes.projection}
            maxTimeWidth={sizes.projectionWidth}
          />
          <StatusLabel status={content.status} size={sizes.status} hasIcon={hasStatusIcon} />
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { flex: 1, paddingLeft: SPACING.sm },
  nameRow: { gap: 6 },
});
