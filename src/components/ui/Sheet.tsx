import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/themes/metrics';

import { Button, IconButton } from './Button';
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
  /** Closing then asks first. */
  hasUnsavedInput?: boolean;
  /** Actions that stay in view, above the keyboard. */
  footer?: ReactNode;
  /** Shown above the footer. */
  errorMessage?: string | null;
  children: ReactNode;
  onClose(): void;
}

interface DiscardPromptProps {
  onKeep(): void;
  onDiscard(): void;
}

/** Replaces the footer, because iOS cannot dismiss a modal together with one above it. */
function DiscardPrompt({ onKeep, onDiscard }: DiscardPromptProps): ReactNode {
  return (
    <>
      <Text role="alert" aria-live="polite" variant="rowTitle">
        Discard what you typed?
      </Text>
      <Row gap="sm">
        <Button label="Keep editing" variant="secondary" style={flexStyles.fill} onPress={onKeep} />
        <Button label="Discard" variant="danger" style={flexStyles.fill} onPress={onDiscard} />
      </Row>
    </>
  );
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
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasUnsavedInput) setIsConfirming(true);
    else onClose();
  }
  return (
    <Overlay
      label={title}
      justify="flex-end"
      panelStyle={[styles.sheet, isFullHeight && flexStyles.fill, { paddingBottom }]}
      onClose={requestClose}
    >
      <Row align="flex-start" style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
        </View>
        <IconButton icon="close" label="Close" color="textSecondary" onPress={requestClose} />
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
          {isConfirming ? (
            <DiscardPrompt onKeep={() => setIsConfirming(false)} onDiscard={onClose} />
          ) : (
            footer
          )}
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
