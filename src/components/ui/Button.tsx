import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/themes/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/themes/metrics';
import { useTheme } from '@/themes/ThemeContext';
import type { TextVariant } from '@/themes/typography';

import { flexStyles } from './Flex';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', border: 'accent', color: 'onAccent', text: 'button' },
  secondary: { fill: 'surfaceRaised', border: 'divider', color: 'textPrimary', text: 'strong' },
  danger: { fill: 'dangerSolid', border: 'dangerSolid', color: 'onAccent', text: 'button' },
} satisfies Record<
  string,
  { fill: ColorName; border: ColorName; color: ColorName; text: TextVariant }
>;

interface ControlProps {
  label: string;
  disabled?: boolean;
  onPress(): void;
}

interface ButtonProps extends ControlProps {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  style,
  onPress,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, border, color, text } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        flexStyles.center,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text variant={text} color={color} align="center" style={flexStyles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

interface TextButtonProps extends ControlProps {
  /** The visible text, when it is shorter than `label`. */
  text?: string;
  color?: ColorName;
  /** False keeps a parent's gesture from taking over the press. */
  cancelable?: boolean;
}

export function TextButton({ text, color = 'accentText', ...props }: TextButtonProps): ReactNode {
  return (
    <Touchable style={[styles.target, flexStyles.center]} {...props}>
      <Text variant="strong" color={color}>
        {text ?? props.label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends ControlProps {
  icon: IconName;
  color?: ColorName;
}

export function IconButton({ icon, color, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable style={[styles.target, flexStyles.center]} {...props}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
});
