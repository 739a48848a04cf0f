import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/themes/colors';

import type { CardStatus } from './cardContent';

interface StatusLabelProps {
  status: CardStatus | null;
  size: number;
  hasIcon?: boolean;
}

export function StatusLabel({ status, size, hasIcon = true }: StatusLabelProps): ReactNode {
  if (status === null) return null;
  const color = TONES[status.tone].text;
  return (
    <Row style={styles.row}>
      {hasIcon && <Icon name={status.icon} size={size + 1} color={color} />}
      <Text variant="badge" size={size} color={color}>
        {status.text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 3 } });
