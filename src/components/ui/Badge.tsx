import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '@/themes/colors';
import { RADIUS } from '@/themes/metrics';
import { useTheme } from '@/themes/ThemeContext';

import { Text } from './Text';

interface BadgeProps {
  text: string;
  /** What a screen reader says, when `text` is an abbreviation. */
  label?: string;
  tone?: Tone;
  size?: number;
}

export function Badge({ text, label, tone = 'neutral', size = 11 }: BadgeProps): ReactNode {
  const style = {
    paddingHorizontal: size * 0.8,
    paddingVertical: size * 0.3,
    borderRadius: RADIUS.pill,
    backgroundColor: useTheme().colors[TONES[tone].fill],
  };
  return (
    <View style={style}>
      <Text aria-label={label} variant="badge" size={size} color={TONES[tone].text}>
        {text}
      </Text>
    </View>
  );
}
