import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLineColor } from '@/components/raceAppearance';
import { TimeChart, type ChartLine } from '@/components/TimeChart';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { abbreviateUniquely, getFirstName } from '@/domain/names';
import { getRunnerNames } from '@/domain/race/race';
import type { Race } from '@/domain/race/types';
import { createPaceSeries, type PaceSeries } from '@/domain/results/paceSeries';
import { useSettings } from '@/hooks/useRuntime';
import type { Theme } from '@/themes/colors';
import { SPACING } from '@/themes/metrics';
import { useTheme } from '@/themes/ThemeContext';

/** With a selection, the other lines turn gray and the selected line is drawn over them. */
function createLines({ lines }: PaceSeries, selectedId: string | null, theme: Theme): ChartLine[] {
  const selected = lines.find(({ runner }) => runner.id === selectedId);
  if (!selected) {
    return lines.map(({ runner, timesMs }) => ({
      timesMs,
      color: getLineColor(theme, runner.lane),
      thickness: 2,
    }));
  }
  return [
    ...lines
      .filter((line) => line !== selected)
      .map(({ timesMs }) => ({ timesMs, color: theme.colors.track, thickness: 1 })),
    { timesMs: selected.timesMs, color: getLineColor(theme, selected.runner.lane), thickness: 3 },
  ];
}

export function PaceChartCard({ race }: { race: Race }): ReactNode {
  const theme = useTheme();
  const series = createPaceSeries(race, useSettings().paceUnit);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  if (series === null) return null;

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color="textMuted">
        {series.title}
      </Text>
      <TimeChart
        description={`${series.title} chart, faster upward`}
        labels={series.labels}
        lines={createLines(series, selectedId, theme)}
      />
      {race.runners.length > 1 && (
        <Row style={styles.legend}>
          {series.lines.map(({ runner }) => (
            <Chip
              key={runner.id}
              label={abbreviateUniquely(runner.displayName, getRunnerNames(race), getFirstName)}
              isSelected={runner.id === selectedId}
              leading={
                <View style={[styles.dot, { backgroundColor: getLineColor(theme, runner.lane) }]} />
              }
              onPress={() => setSelectedId(runner.id === selectedId ? null : runner.id)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  legend: { flexWrap: 'wrap', columnGap: 6 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
