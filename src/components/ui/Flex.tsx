import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/themes/metrics';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap, align, justify, style, ...props }: FlexProps): ReactNode {
  return (
    <View
      style={[{ gap: gap && SPACING[gap], alignItems: align, justifyContent: justify }, style]}
      {...props}
    />
  );
}

export function Row({ align = 'center', style, ...props }: FlexProps): ReactNode {
  return <Column align={align} style={[flexStyles.row, style]} {...props} />;
}

export const flexStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  /** Takes a share of the spare space on top of the size of its content. */
  grow: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  center: { alignItems: 'center', justifyContent: 'center' },
  /** Covers the parent without receiving touches. */
  decoration: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
