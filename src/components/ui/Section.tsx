import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/themes/metrics';

import { Column } from './Flex';
import { Text } from './Text';

export function SectionLabel({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="label" color="textMuted" style={styles.label}>
      {title}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <SectionLabel title={title} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: SPACING.sm, paddingHorizontal: 2 } });
