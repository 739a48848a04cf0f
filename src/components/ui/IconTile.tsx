import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '@/themes/colors';
import { useTheme } from '@/themes/ThemeContext';

import { flexStyles } from './Flex';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 44 }: IconTileProps): ReactNode {
  const { text, fill } = TONES[tone];
  const backgroundColor = useTheme().colors[fill];
  return (
    <View
      style={[
        flexStyles.center,
        { width: size, height: size, borderRadius: size / 3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}
