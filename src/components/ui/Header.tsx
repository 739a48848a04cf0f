import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/themes/metrics';

import { IconButton } from './Button';
import { flexStyles, Row } from './Flex';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: HeaderProps): ReactNode {
  return (
    <Row gap="md" style={styles.tabHeader}>
      <Text role="heading" variant="title" style={flexStyles.fill}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

export function StackHeader({ title, children }: HeaderProps): ReactNode {
  return (
    <Row style={styles.stackHeader}>
      <Row style={flexStyles.fill}>
        <IconButton icon="chevron-back" label="Back" onPress={router.back} />
      </Row>
      <Text role="heading" variant="rowTitle" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Row justify="flex-end" style={flexStyles.fill}>
        <Row gap="xs" style={styles.stackActions}>
          {children}
        </Row>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { paddingTop: SPACING.md, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.lg },
  stackHeader: { minHeight: 48, paddingHorizontal: SPACING.xs },
  stackActions: { paddingRight: SPACING.sm },
});
