import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/themes/ThemeContext';

const LANE_RADII = [84, 72, 60, 48, 36];

/** The bend of a track, drawn in the top right corner of its parent. */
export function TrackLanes({ width }: { width: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={width} height={width * 0.8} viewBox="0 0 100 80">
        {LANE_RADII.map((radius, index) => (
          <Path
            key={radius}
            d={`M ${86 - radius} -10 A ${radius} ${radius} 0 0 0 86 ${radius - 10} H 100`}
            fill="none"
            stroke={colors.accent}
            strokeWidth={1.2}
            strokeOpacity={0.65 - index * 0.11}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
