import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { SPACING } from '@/themes/metrics';

import { CardRow, type CardRowProps } from './ListRow';
import type { MenuAction } from './Menu';
import { TileButton } from './TileButton';

const ACTION_WIDTH = 86;

interface ActionPanelProps {
  translation: SharedValue<number>;
  width: number;
  children: ReactNode;
}

/** Slides in beside the row, because it would show through the translucent card from behind. */
function ActionPanel({ translation, width, children }: ActionPanelProps): ReactNode {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: width + translation.get() }],
  }));
  return <Animated.View style={[styles.panel, { width }, slideStyle]}>{children}</Animated.View>;
}

interface SwipeRowProps extends CardRowProps {
  actions: MenuAction[];
}

/** A card row whose `actions` appear on a swipe, and are offered to screen readers. */
export function SwipeRow({ actions, onPress, ...rowProps }: SwipeRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  const buttons = actions.map((action) => (
    <TileButton
      key={action.label}
      label={action.label}
      icon={action.icon}
      variant={action.isDestructive ? 'danger' : 'neutral'}
      style={styles.action}
      onPress={() => {
        swipeableRef.current?.close();
        action.onPress();
      }}
    />
  ));

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      renderRightActions={(_progress, translation) => (
        <ActionPanel translation={translation} width={actions.length * ACTION_WIDTH}>
          {isOpen && buttons}
        </ActionPanel>
      )}
    >
      <CardRow
        {...rowProps}
        onPress={() => !isOpen && onPress()}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  panel: { flexDirection: 'row' },
  action: { flex: 1, marginLeft: SPACING.sm },
});
