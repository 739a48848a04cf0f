import { memo, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { GLOW_COLORS } from '@/themes/colors';
import { useTheme } from '@/themes/ThemeContext';

import { flexStyles } from './Flex';

/** Centers and radii are in a 100 × 200 view box, which stretches to the parent. */
const GRADIENTS = [
  { color: GLOW_COLORS.topLeft, opacity: 0.2, cx: 5, cy: 0, r: 90 },
  { color: GLOW_COLORS.topRight, opacity: 0.17, cx: 100, cy: 10, r: 80 },
  { color: GLOW_COLORS.bottom, opacity: 0.13, cx: 50, cy: 215, r: 85 },
];

export const Glow = memo(function Glow(): ReactNode {
  const { glowOpacity } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={flexStyles.decoration}>
      <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
        <Defs>
          {GRADIENTS.map(({ color, opacity, ...circle }, index) => (
            <RadialGradient
              key={color}
              id={`${id}${index}`}
              gradientUnits="userSpaceOnUse"
              {...circle}
            >
              <Stop offset={0} stopColor={color} stopOpacity={opacity * glowOpacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GRADIENTS.map(({ color }, index) => (
          <Rect key={color} width={100} height={200} fill={`url(#${id}${index})`} />
        ))}
      </Svg>
    </View>
  );
});
