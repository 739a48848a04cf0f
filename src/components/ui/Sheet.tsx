import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/themes/metrics';

import { IconButton } from './Button';
import { FieldError } from './FieldError';
import { Column, flexStyles, Row } from './Flex';
import { Overlay } from './Overlay';
import { useBottomMargin } from './Screen';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Fills the screen and leaves scrolling to `children`, such as a long list. */
  isFullHeight?: boolean;
  hasUnsavedInput?: boolean;
  /** Actions that stay in view, above the keyboard. */
  footer?: ReactNode;
  /** Shown above the footer. */
  errorMessage?: string | null;
  children: ReactNode;
  onClose(): void;
}

export function Sheet({
  title,
  subtitle,
  isFullHeight,
  hasUnsavedInput,
  footer,
  errorMessage,
  children,
  onClose,
}: SheetProps): ReactNode {
  const paddingBottom = useBottomMargin();
  return (
    <Overlay
      label={title}
      justify="flex-end"
      hasUnsavedInput={hasUnsavedInput}
      panelStyle={[styles.sheet, isFullHeight && flexStyles.fill, { paddingBottom }]}
      onClose={onClose}
    >
      <Row align="flex-start" style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
        </View>
        <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
      </Row>
      {isFullHeight ? (
        <View style={[styles.content, flexStyles.fill]}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {Boolean(footer ?? errorMessage) && (
        <Column gap="sm" style={styles.footer}>
          <FieldError message={errorMessage} />
          {footer}
        </Column>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  header: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  titles: { flex: 1, paddingTop: SPACING.xs },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
