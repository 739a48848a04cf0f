import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/themes/metrics';
import { createThemedStyles } from '@/themes/ThemeContext';

import { Card } from './Card';
import { Column, flexStyles } from './Flex';

const ROW_OPACITIES = [1, 0.75, 0.5, 0.25];

/** The outline of a list that is still loading. */
export function Skeleton(): ReactNode {
  const styles = useStyles();

  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="sm" style={styles.list}>
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.tile} />
          <Column gap="sm" style={flexStyles.fill}>
            <View style={[styles.line, styles.title]} />
            <View style={[styles.line, styles.subtitle]} />
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: { width: 44, height: 44, borderRadius: RADIUS.control, backgroundColor: colors.divider },
  line: { borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  title: { width: '70%', height: 14 },
  subtitle: { width: '45%', height: 10 },
}));
