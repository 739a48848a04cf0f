import { memo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getItem } from '@/domain/collections';
import { getDistanceName, SHORT_MODE_NAMES } from '@/domain/course/describeCourse';
import type { RecordEvent, RecordProgression, RecordResult } from '@/domain/results/records';
import { formatTime } from '@/domain/time/formatTime';
import { SPACING } from '@/themes/metrics';

import { ProgressionCard } from './ProgressionCard';

function getEventKey({ mode, distanceM }: RecordEvent): string {
  return `${mode}:${distanceM}`;
}

interface RecordTileProps {
  record: RecordResult;
  isSelected: boolean;
  onPress(): void;
}

function RecordTile({ record, isSelected, onPress }: RecordTileProps): ReactNode {
  const distanceName = getDistanceName(record.mode, record.distanceM);
  const modeName = SHORT_MODE_NAMES[record.mode];
  const time = formatTime(record.finishMs);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${modeName} ${distanceName}, ${time}`}
      style={styles.tile}
      onPress={onPress}
    >
      <Card isAccented={isSelected} style={styles.card}>
        <Text variant="badge" size={12} color={isSelected ? 'accentText' : 'textMuted'}>
          {distanceName}
        </Text>
        <Text variant="metric" size={28} color="personalRecord">
          {time}
        </Text>
        <Text variant="caption" color="textSecondary">
          {modeName}
        </Text>
      </Card>
    </Touchable>
  );
}

interface PersonalRecordsProps {
  records: RecordProgression[];
}

/** The athlete's records, and the progression of the selected one. `records` is not empty. */
export const PersonalRecords = memo(function PersonalRecords({
  records,
}: PersonalRecordsProps): ReactNode {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selected =
    records.find((record) => getEventKey(record) === selectedKey) ?? getItem(records, 0);
  return (
    <Section title="Personal records">
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.tiles}
      >
        {records.map((record) => (
          <RecordTile
            key={getEventKey(record)}
            record={record}
            isSelected={record === selected}
            onPress={() => setSelectedKey(getEventKey(record))}
          />
        ))}
      </ScrollView>
      <ProgressionCard record={selected} />
    </Section>
  );
});

const styles = StyleSheet.create({
  // The vertical padding leaves room for the selected tile's glow.
  scroll: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
  tiles: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  tile: { flexGrow: 1 },
  card: { padding: SPACING.md },
});
