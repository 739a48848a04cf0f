import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/themes/metrics';

const ROWS = [
  ['name', 'team', 'bib'],
  ['Maya Okafor', 'Ridgeview', '204'],
  ['Elena Ruiz', 'Ridgeview', '211'],
];
const COLUMN_FLEX = [5, 4, 2];

/** Shows what a roster file looks like. */
export function SampleFile(): ReactNode {
  return (
    <View
      accessible
      aria-label="Example file with the columns name, team and bib"
      style={styles.table}
    >
      <RowGroup>
        {ROWS.map((cells, rowIndex) => (
          <Row key={rowIndex} style={styles.row}>
            {cells.map((cell, columnIndex) => (
              <Text
                key={cell}
                variant={rowIndex === 0 ? 'strong' : 'body'}
                color={rowIndex === 0 ? 'accentText' : 'textSecondary'}
                style={{ flex: COLUMN_FLEX[columnIndex] }}
              >
                {cell}
              </Text>
            ))}
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { marginBottom: SPACING.sm },
  row: { paddingVertical: SPACING.sm },
});
