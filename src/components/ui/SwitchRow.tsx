import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATION_MS, RADIUS } from '@/themes/metrics';
import { createThemedStyles } from '@/themes/ThemeContext';

import { Icon, type IconName } from './Icon';
import { PressableRow } from './ListRow';

const THUMB_OFFSET = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  icon: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: DURATION_MS.fast }) },
    ],
  }));
  return (
    <PressableRow
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={description}
      leading={<Icon name={icon} color="accentText" />}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 2, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.pill, backgroundColor: colors.onAccent },
}));
