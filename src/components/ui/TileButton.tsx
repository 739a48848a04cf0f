import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/themes/colors';
import { RADIUS, SPACING } from '@/themes/metrics';
import { useTheme } from '@/themes/ThemeContext';

import { flexStyles } from './Flex';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  neutral: { fill: 'surfaceRaised', color: 'textPrimary' },
  accent: { fill: 'accentFill', color: 'accentText' },
  danger: { fill: 'dangerSolid', color: 'onAccent' },
} satisfies Record<string, { fill: ColorName; color: ColorName }>;

interface TileButtonProps {
  label: string;
  /** The visible text, when it is shorter than `label`. */
  text?: string;
  icon: IconName;
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A button with an icon above a short caption. */
export function TileButton({
  text,
  icon,
  variant = 'neutral',
  isBusy,
  style,
  ...props
}: TileButtonProps): ReactNode {
  const { fill, color } = VARIANTS[variant];
  const { colors } = useTheme();
  return (
    <Touchable
      aria-busy={isBusy}
      style={[
        styles.tile,
        flexStyles.center,
        { backgroundColor: colors[fill], borderColor: colors.divider },
        style,
      ]}
      {...props}
    >
      {isBusy ? <Spinner color={color} /> : <Icon name={icon} color={color} />}
      <Text variant="strong" size={12} color={color} align="center" maxFontSizeMultiplier={1.2}>
        {text ?? props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 56,
    gap: 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
