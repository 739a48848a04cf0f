import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/themes/metrics';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <TextField
      isLabelHidden
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      returnKeyType="search"
      leading={
        <View style={styles.icon}>
          <Icon name="search" size={18} color="textMuted" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textMuted"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ icon: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm } });
