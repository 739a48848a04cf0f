import { useEffect, useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { flexStyles } from '@/components/ui/Flex';
import { createThemedStyles } from '@/themes/ThemeContext';

import type { CardProps } from './cardContent';
import { HOLD_MS, type CardTarget } from '../touch/tapTracker';
import { TargetView } from '../touch/TouchArea';

// Both animations report state, so they also run with Reduce Motion.
const HIGHLIGHT_TIMING = {
  duration: 1200,
  easing: Easing.in(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};
const HOLD_TIMING = {
  duration: HOLD_MS,
  easing: Easing.in(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};

interface CardFrameProps {
  card: CardProps;
  borderRadius: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
  /** Called when a touch outside the buttons ends before it becomes a hold. */
  onTap?(monotonicMs: number): void;
}

/** The outline of a card. It lights up on a new split, and a hold on it undoes the last tap. */
export function CardFrame({
  card,
  borderRadius,
  style,
  children,
  onTap,
}: CardFrameProps): ReactNode {
  const { runner, actions, height } = card;
  const styles = useStyles();
  const highlightOpacity = useSharedValue(0);
  const holdProgress = useSharedValue(0);
  const highlightStyle = useAnimatedStyle(() => ({ opacity: highlightOpacity.get() }));
  const holdStyle = useAnimatedStyle(() => ({ width: `${holdProgress.get() * 100}%` }));

  const splitCount = runner.splits.length;
  const previousSplitCountRef = useRef(splitCount);
  useEffect(() => {
    if (splitCount > previousSplitCountRef.current) {
      highlightOpacity.set(1);
      highlightOpacity.set(withTiming(0, HIGHLIGHT_TIMING));
    }
    previousSplitCountRef.current = splitCount;
  }, [splitCount, highlightOpacity]);

  const target: CardTarget = {
    kind: 'card',
    cardId: runner.id,
    onTap: (monotonicMs) => onTap?.(monotonicMs),
    onHold: actions.undoLastTap,
    onPressedChange: (isPressed) => holdProgress.set(isPressed ? withTiming(1, HOLD_TIMING) : 0),
  };

  return (
    <TargetView
      testID={`card-${runner.lane}`}
      target={runner.status === 'waiting' ? null : target}
      style={[styles.frame, { height, borderRadius }, style]}
    >
      <Animated.View style={[flexStyles.decoration, styles.highlightFill, highlightStyle]} />
      {children}
      <View style={[flexStyles.decoration, styles.border, { borderRadius }]}>
        <Animated.View style={[styles.hold, holdStyle]} />
        <Animated.View style={[styles.highlightBorder, { borderRadius }, highlightStyle]} />
      </View>
    </TargetView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  border: { borderWidth: 1, borderColor: colors.border },
  highlightFill: { backgroundColor: colors.accentFill },
  highlightBorder: {
    position: 'absolute',
    top: -1,
    right: -1,
    bottom: -1,
    left: -1,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  hold: { height: '100%', backgroundColor: colors.track },
}));
