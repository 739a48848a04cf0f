import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { RADIUS, SPACING } from '@/themes/metrics';
import { createThemedStyles, useTheme } from '@/themes/ThemeContext';
import { INPUT_TEXT_STYLE } from '@/themes/typography';

import { FieldError } from './FieldError';
import { Column, Row } from './Flex';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  isLabelHidden?: boolean;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  textStyle?: StyleProp<TextStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  style,
  textStyle,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm" style={style}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textMuted">
          {label}
        </Text>
      )}
      <Row
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        {leading}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          returnKeyType="done"
          maxFontSizeMultiplier={1.5}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accentText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, leading === undefined && styles.paddedInput, textStyle]}
          {...inputProps}
        />
        {trailing}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accentText },
  invalidBox: { borderColor: colors.danger },
  input: {
    ...INPUT_TEXT_STYLE,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  paddedInput: { paddingHorizontal: SPACING.lg },
}));
