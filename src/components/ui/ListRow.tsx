import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/themes/colors';
import { SPACING } from '@/themes/metrics';

import { Card } from './Card';
import { flexStyles, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Ends the title's line, which leaves the subtitle the full width. */
  value?: ReactNode;
  subtitle?: string | null;
  /** Ends the subtitle's line. */
  badge?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  value,
  subtitle,
  badge,
  leading,
  trailing,
}: ListRowProps): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      {leading}
      <View style={flexStyles.fill}>
        <Row gap="sm">
          <Text variant="rowTitle" color={titleColor} numberOfLines={2} style={flexStyles.fill}>
            {title}
          </Text>
          {value}
        </Row>
        {subtitle ? (
          <Row gap="xs">
            <Text variant="caption" color="textSecondary" numberOfLines={4} style={flexStyles.fill}>
              {subtitle}
            </Text>
            {badge}
          </Row>
        ) : null}
      </View>
      {trailing}
    </Row>
  );
}

export function Chevron(): ReactNode {
  return <Icon name="chevron-forward" size={18} color="textMuted" />;
}

export interface PressableRowProps extends ListRowProps, Omit<TouchableProps, 'label'> {
  /** Defaults to `title`. */
  label?: string;
}

export function PressableRow({
  title,
  titleColor,
  value,
  subtitle,
  badge,
  leading,
  trailing = <Chevron />,
  label = title,
  ...props
}: PressableRowProps): ReactNode {
  return (
    <Touchable label={label} accessibilityHint={subtitle ?? undefined} {...props}>
      <ListRow
        title={title}
        titleColor={titleColor}
        value={value}
        subtitle={subtitle}
        badge={badge}
        leading={leading}
        trailing={trailing}
      />
    </Touchable>
  );
}

export interface CardRowProps extends PressableRowProps {
  /** A second control, beside the pressable area. */
  accessory?: ReactNode;
}

/** A pressable row in a card of its own. */
export function CardRow({ accessory, ...props }: CardRowProps): ReactNode {
  return (
    <Card style={styles.card}>
      <PressableRow
        style={[styles.cardContent, accessory !== undefined && styles.besideAccessory]}
        {...props}
      />
      {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  cardContent: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  besideAccessory: { paddingRight: 0 },
  accessory: { paddingRight: SPACING.sm },
});
