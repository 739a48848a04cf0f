import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/themes/metrics';
import { createThemedStyles } from '@/themes/ThemeContext';
import { TIME_INPUT_TEXT_STYLE } from '@/themes/typography';

import { flexStyles } from './ui/Flex';
import { Text } from './ui/Text';
import { TextField, type TextFieldProps } from './ui/TextField';
import { Touchable } from './ui/Touchable';

interface TimeFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

/** A time input on the decimal keypad, with a key for the colon that the keypad lacks. */
export function TimeField({ value, onChangeText, ...props }: TimeFieldProps): ReactNode {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef({ start: Infinity, end: Infinity });

  function insertColon(): void {
    const { start, end } = selectionRef.current;
    onChangeText(`${value.slice(0, start)}:${value.slice(end)}`);
    inputRef.current?.focus();
  }

  return (
    <TextField
      ref={inputRef}
      inputMode="decimal"
      placeholder="0:00.00"
      textStyle={TIME_INPUT_TEXT_STYLE}
      value={value}
      onChangeText={onChangeText}
      onSelectionChange={({ nativeEvent }) => {
        selectionRef.current = nativeEvent.selection;
      }}
      trailing={
        <Touchable
          label="Type a colon"
          style={[styles.colonKey, flexStyles.center]}
          onPress={insertColon}
        >
          <Text variant="heading" style={styles.colon}>
            :
          </Text>
        </Touchable>
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  colonKey: {
    width: 60,
    height: MIN_TARGET_SIZE,
    marginRight: SPACING.sm,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceRaised,
  },
  // The glyph sits on the baseline, below the middle of its line.
  colon: { paddingBottom: SPACING.sm },
}));
