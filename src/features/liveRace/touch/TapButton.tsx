import type { ReactNode } from 'react';
import type { StyleProp, ViewProps, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { flexStyles } from '@/components/ui/Flex';
import { useServices } from '@/services/services';
import { createThemedStyles } from '@/themes/ThemeContext';

import type { ButtonTarget } from './tapTracker';
import { TargetView } from './TouchArea';

/** Returns the props through which VoiceOver and TalkBack activate a view that is no Pressable. */
function getActivationProps(label: string, isEnabled: boolean, onActivate: () => void): ViewProps {
  return {
    accessible: true,
    role: 'button',
    'aria-label': label,
    'aria-disabled': !isEnabled,
    // VoiceOver lists each action, by its name when it has no label.
    accessibilityActions: [{ name: 'activate', label }],
    onAccessibilityTap: onActivate,
    onAccessibilityAction: onActivate,
  };
}

interface TapButtonProps {
  /** Omitted when a parent offers the same action to screen readers. */
  label?: string;
  testID?: string;
  hitMargin?: number;
  isEnabled: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
  onPress(monotonicMs: number): void;
}

/** A button that acts at touch-down, with the hardware time of the touch. */
export function TapButton({
  label,
  testID,
  hitMargin,
  isEnabled,
  style,
  children,
  onPress,
}: TapButtonProps): ReactNode {
  const { clock } = useServices();
  const styles = useStyles();
  const pressedOpacity = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({ opacity: pressedOpacity.get() }));
  const target: ButtonTarget = {
    kind: 'button',
    onPress,
    onPressedChange: (isPressed) => pressedOpacity.set(isPressed ? 1 : 0),
  };

  const activationProps =
    label === undefined
      ? null
      : getActivationProps(label, isEnabled, () => onPress(clock.getMonotonicMs()));

  return (
    <TargetView
      testID={testID}
      hitMargin={hitMargin}
      target={isEnabled ? target : null}
      style={[styles.button, flexStyles.center, style]}
      {...activationProps}
    >
      {children}
      <Animated.View style={[flexStyles.decoration, styles.pressed, pressedStyle]} />
    </TargetView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { overflow: 'hidden', pointerEvents: 'box-only' },
  pressed: { backgroundColor: colors.pressedFill },
}));
