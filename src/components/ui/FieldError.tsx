import type { ReactNode } from 'react';

import { flexStyles, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message?: string | null }): ReactNode {
  if (!message) return null;
  return (
    <Row gap="xs">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text
        role="alert"
        aria-live="polite"
        variant="caption"
        color="danger"
        style={flexStyles.fill}
      >
        {message}
      </Text>
    </Row>
  );
}
