import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/themes/colors';
import { useTheme } from '@/themes/ThemeContext';
import { getTextStyle, type TextVariant } from '@/themes/typography';

/** The largest factor by which the system's text size may enlarge text. 1 turns scaling off. */
export const MaxFontScaleContext = createContext(2);

/** Text of this size is already large, so it scales less. */
const LARGE_FONT_SIZE = 22;
const MAX_LARGE_FONT_SCALE = 1.3;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  size?: number;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  size,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  const textStyle = getTextStyle(variant, size);
  const isLarge = (textStyle.fontSize ?? 0) >= LARGE_FONT_SIZE;
  return (
    <NativeText
      allowFontScaling={maxFontScale > 1}
      maxFontSizeMultiplier={isLarge ? Math.min(maxFontScale, MAX_LARGE_FONT_SCALE) : maxFontScale}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
