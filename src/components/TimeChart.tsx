import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { createTimeTicks } from '@/domain/results/timeAxis';
import { formatWholeSeconds } from '@/domain/time/formatTime';
import { MAX_CONTENT_WIDTH, SPACING } from '@/themes/metrics';
import { useTheme } from '@/themes/ThemeContext';

import { Text, type TextProps } from './ui/Text';

export interface ChartLine {
  color: string;
  timesMs: number[];
  thickness: number;
}

interface TimeChartProps {
  /** What a screen reader says for the whole chart. */
  description: string;
  /** One label for each point, at least two. */
  labels: string[];
  /** In drawing order. */
  lines: ChartLine[];
}

const PLOT_HEIGHT = 150;
/** gifted-charts leaves this much room above the top rule. */
const PLOT_TOP = 10;
const Y_AXIS_WIDTH = 42;
const EDGE_SPACING = 18;
const X_LABEL_WIDTH = 52;
const MAX_DOTTED_POINT_COUNT = 13;

function AxisLabel({ style, ...props }: TextProps): ReactNode {
  return (
    <Text
      variant="badge"
      color="textMuted"
      allowFontScaling={false}
      style={[styles.label, style]}
      {...props}
    />
  );
}

/** A thin-line chart of times, faster upward, as wide as the content of a full-width card. */
export function TimeChart({ description, labels, lines }: TimeChartProps): ReactNode {
  const { colors } = useTheme();
  const cardContentWidth =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 4 * SPACING.lg;
  const plotWidth = cardContentWidth - Y_AXIS_WIDTH;
  const pointSpacing = (plotWidth - 2 * EDGE_SPACING) / (labels.length - 1);
  const labelInterval = Math.ceil(X_LABEL_WIDTH / pointSpacing);

  const ticksMs = createTimeTicks(lines.flatMap((line) => line.timesMs));
  const slowestMs = Math.max(...ticksMs);
  const sectionCount = ticksMs.length - 1;
  const dataSet = lines.map(({ color, thickness, timesMs }) => ({
    color,
    thickness,
    dataPointsColor: color,
    dataPointsRadius: thickness + 1,
    hideDataPoints: labels.length > MAX_DOTTED_POINT_COUNT,
    data: timesMs.map((timeMs) => ({ value: slowestMs - timeMs })),
  }));

  // The labels are drawn here, because gifted-charts clips each one to the point spacing.
  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.plot}>
        <LineChart
          dataSet={dataSet}
          width={plotWidth}
          height={PLOT_HEIGHT}
          maxValue={slowestMs - Math.min(...ticksMs)}
          noOfSections={sectionCount}
          spacing={pointSpacing}
          initialSpacing={EDGE_SPACING}
          endSpacing={0}
          rulesType="solid"
          rulesColor={colors.divider}
          xAxisColor={colors.divider}
          yAxisThickness={0}
          yAxisLabelWidth={0}
          hideYAxisText
          disableScroll
        />
      </View>
      {ticksMs.map((tickMs, index) => (
        <AxisLabel
          key={tickMs}
          style={{ top: PLOT_TOP - SPACING.sm + (index * PLOT_HEIGHT) / sectionCount }}
        >
          {formatWholeSeconds(tickMs)}
        </AxisLabel>
      ))}
      {labels.map(
        (label, index) =>
          (labels.length - 1 - index) % labelInterval === 0 && (
            <AxisLabel
              key={index}
              align="center"
              style={[styles.xLabel, { left: index * pointSpacing }]}
            >
              {label}
            </AxisLabel>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_TOP + PLOT_HEIGHT + SPACING.xl },
  plot: { marginLeft: Y_AXIS_WIDTH, pointerEvents: 'none' },
  label: { position: 'absolute' },
  xLabel: {
    bottom: 0,
    width: X_LABEL_WIDTH,
    marginLeft: Y_AXIS_WIDTH + EDGE_SPACING - X_LABEL_WIDTH / 2,
  },
});
