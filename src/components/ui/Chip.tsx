import { useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/themes/metrics';
import { createThemedStyles } from '@/themes/ThemeContext';

import type { ChoiceProps } from './choice';
import { flexStyles } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  leading?: ReactNode;
  onPress(): void;
  onLayout?(event: LayoutChangeEvent): void;
}

export function Chip({ isSelected, role = 'radio', leading, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={isSelected} style={styles.target} {...props}>
      <View style={[styles.chip, flexStyles.center, isSelected && styles.selectedChip]}>
        {leading}
        <Text
          variant="strong"
          size={13}
          color={isSelected ? 'accentText' : 'textSecondary'}
          numberOfLines={1}
          style={flexStyles.shrink}
        >
          {props.label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Keeps the chips before the selected one in sight. */
const SCROLL_MARGIN = 180;

/** A single choice among chips that scroll sideways, to the edges of the screen. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);

  function revealChip({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onLayout={option.value === value ? revealChip : undefined}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TARGET_SIZE, maxWidth: 240, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
