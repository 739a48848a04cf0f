import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/themes/metrics';

import { Button } from './Button';
import { Column } from './Flex';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Called after `onClose`, so that a toast about the outcome is not hidden by the dialog. */
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Overlay label={title} justify="center" panelStyle={styles.dialog} onClose={onClose}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column gap="sm">
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </Column>
        <Column gap="sm">
          <Button label={confirmLabel} variant="danger" onPress={confirmAction} />
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 380, borderRadius: RADIUS.card },
  content: { gap: SPACING.xl, padding: SPACING.xl },
});
