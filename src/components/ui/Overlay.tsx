import { useEffect, useState, type ReactNode } from 'react';
import {
  Keyboard,
  Modal,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS, SPACING } from '@/themes/metrics';
import { createThemedStyles } from '@/themes/ThemeContext';

import { flexStyles } from './Flex';

interface OverlayProps {
  label: string;
  justify: 'center' | 'flex-end';
  panelStyle: StyleProp<ViewStyle>;
  children: ReactNode;
  onClose(): void;
}

/** A modal panel over a scrim, shown for as long as it is mounted. */
export function Overlay({
  label,
  justify,
  panelStyle,
  children,
  onClose,
}: OverlayProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [isPresented, setIsPresented] = useState(false);
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.xl }],
  }));

  useEffect(() => {
    // A field behind the modal would otherwise keep the focus, and its keyboard.
    Keyboard.dismiss();
    // iOS cannot present a modal in the frame that dismisses another, as when a menu opens a dialog.
    const frame = requestAnimationFrame(() => {
      setIsPresented(true);
      progress.set(withTiming(1, { duration: DURATION_MS.normal }));
    });
    return () => cancelAnimationFrame(frame);
  }, [progress]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isPresented}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onPress={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          flexStyles.fill,
          styles.container,
          { justifyContent: justify, paddingTop: top + SPACING.lg },
        ]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, panelStyle, entranceStyle]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
