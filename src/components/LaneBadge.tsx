import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LANE_COLORS } from '@/themes/colors';

import { flexStyles } from './ui/Flex';
import { Text } from './ui/Text';

export function LaneBadge({ lane, size = 24 }: { lane: number; size?: number }): ReactNode {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[flexStyles.center, shape, { backgroundColor: LANE_COLORS[lane - 1] }]}>
      <Text
        aria-label={`Lane ${lane}`}
        variant="heading"
        size={Math.round(size * 0.64)}
        color="onLane"
        allowFontScaling={false}
      >
        {lane}
      </Text>
    </View>
  );
}
