import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ui/Chip';
import type { ChoiceProps } from '@/components/ui/choice';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/themes/metrics';

export function ChoiceRow<Value>({
  icon,
  ...choice
}: ChoiceProps<Value> & { icon: IconName }): ReactNode {
  return (
    <View style={styles.row}>
      <ListRow title={choice.label} leading={<Icon name={icon} color="accentText" />} />
      <ChipGroup {...choice} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.md } });
