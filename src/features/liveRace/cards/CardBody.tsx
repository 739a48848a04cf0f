import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/services/services';

import { describeCard, type CardProps } from './cardContent';

export const UNDO_ACTION = { name: 'undo', label: 'Undo last tap' };

interface CardBodyProps {
  card: CardProps;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The figures of a standard card. It takes the touches, so that its children are free to change. */
export function CardBody({ card, style, children }: CardBodyProps): ReactNode {
  const { clock } = useServices();
  const { runner, content, actions } = card;
  return (
    <View
      accessible
      role="group"
      aria-label={`${runner.displayName}, ${describeCard(runner, content)}`}
      accessibilityActions={[UNDO_ACTION]}
      onAccessibilityAction={() => actions.undoLastTap(clock.getMonotonicMs())}
      style={[styles.body, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, pointerEvents: 'box-only' } });
