import type { ReactNode } from 'react';

import { MIN_TARGET_SIZE } from '@/themes/metrics';
import { createThemedStyles } from '@/themes/ThemeContext';

import type { ChoiceProps } from './choice';
import { flexStyles, Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A single choice among segments of equal width, with the selected one underlined. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            style={[styles.segment, flexStyles.center, isSelected && styles.selectedSegment]}
            onPress={() => onChange(option.value)}
          >
            <Text variant="strong" color={isSelected ? 'accentText' : 'textMuted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    borderBottomWidth: 2,
    borderBottomColor: colors.divider,
  },
  selectedSegment: { borderBottomColor: colors.accent },
}));
