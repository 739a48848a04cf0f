import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/themes/colors';
import { SPACING } from '@/themes/metrics';

import { Card } from './Card';
import { Text } from './Text';

interface StatTileProps {
  count: number;
  caption: string;
  color: ColorName;
}

/** A large number over a small caption. Zero is muted. */
export function StatTile({ count, caption, color }: StatTileProps): ReactNode {
  return (
    <Card accessible aria-label={`${count} ${caption}`} style={styles.tile}>
      <Text variant="metric" size={38} color={count > 0 ? color : 'textMuted'}>
        {count}
      </Text>
      <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: 0, paddingVertical: SPACING.md },
});
