import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/themes/metrics';
import { createThemedStyles } from '@/themes/ThemeContext';

import { Card } from './Card';
import { flexStyles, Row } from './Flex';
import { Text } from './Text';

interface ProgressCardProps {
  title: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressCard({ title, progress }: ProgressCardProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.card}
    >
      <Row gap="sm">
        <Text variant="rowTitle" style={flexStyles.fill}>
          {title}
        </Text>
        <Text variant="metric">{percent}%</Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.track },
  bar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
