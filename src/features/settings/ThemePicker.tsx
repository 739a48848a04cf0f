import type { ReactNode } from 'react';
import { View } from 'react-native';

import { flexStyles, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ThemeName } from '@/domain/settings';
import { THEMES } from '@/themes/colors';
import { RADIUS, SPACING } from '@/themes/metrics';
import { createThemedStyles, ThemeContext } from '@/themes/ThemeContext';

const THEME_OPTIONS: { name: ThemeName; label: string; description: string }[] = [
  { name: 'dark', label: 'Dark', description: 'Indoors and evenings' },
  { name: 'daylight', label: 'Daylight', description: 'For direct sun' },
];

interface ThemeTileProps {
  label: string;
  description: string;
  isSelected: boolean;
  onPress(): void;
}

function ThemeTile({ label, description, isSelected, onPress }: ThemeTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      style={[styles.tile, isSelected && styles.selectedTile]}
      onPress={onPress}
    >
      <Row>
        <Text variant="heading" style={flexStyles.fill}>
          {label}
        </Text>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accentText' : 'textMuted'}
        />
      </Row>
      <Text variant="caption" size={12} color="textSecondary">
        {description}
      </Text>
      <Row gap="xs" style={styles.swatches}>
        <View style={styles.swatch} />
        <View style={[styles.swatch, styles.accentSwatch]} />
      </Row>
    </Touchable>
  );
}

interface ThemePickerProps {
  value: ThemeName;
  onChange(value: ThemeName): void;
}

/** Each tile is drawn in the theme that it selects. */
export function ThemePicker({ value, onChange }: ThemePickerProps): ReactNode {
  return (
    <Row role="radiogroup" aria-label="Theme" gap="sm" align="stretch">
      {THEME_OPTIONS.map(({ name, ...option }) => (
        <ThemeContext key={name} value={THEMES[name]}>
          <ThemeTile {...option} isSelected={name === value} onPress={() => onChange(name)} />
        </ThemeContext>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selectedTile: { borderColor: colors.accent },
  swatches: { marginTop: SPACING.md },
  swatch: { flex: 1, height: 22, borderRadius: RADIUS.small, backgroundColor: colors.track },
  accentSwatch: { flex: 2, backgroundColor: colors.accent },
}));
