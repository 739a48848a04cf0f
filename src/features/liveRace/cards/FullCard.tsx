import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GoalBadge } from '@/components/GoalBadge';
import { LaneBadge } from '@/components/LaneBadge';
import { Column, flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { clampValue } from '@/domain/collections';
import { RADIUS, SPACING } from '@/themes/metrics';
import { fitFontSize } from '@/themes/typography';

import { CardBody } from './CardBody';
import { FinishButton, SplitButton } from './CardButtons';
import type { CardProps } from './cardContent';
import { CardFrame } from './CardFrame';
import { EarlierSplits } from './EarlierSplits';
import { LapProgress } from './LapProgress';
import { RunnerClock } from './RunnerClock';
import { GoalDifference } from './ShortProjection';
import { SplitTable } from './SplitTable';
import { StatusLabel } from './StatusLabel';

const MIN_HEIGHT_FOR_SPLITS = 200;
const MIN_TABLE_HEIGHT = 100;
/** The height of everything on the card besides the metrics' numerals, the table and the buttons. */
const FIXED_CONTENT_HEIGHT = 150;

function Metrics({ content, width, height }: CardProps): ReactNode {
  const metrics = [
    { label: 'Lap', value: content.lapCount, maxWidth: width * 0.22 },
    { label: 'Last split', value: content.lastSplit, maxWidth: width * 0.36 },
    { label: 'Projected', value: content.projection, maxWidth: width * 0.38 },
  ];
  const maxSize = clampValue(height / 6.5, 24, width / 10);
  const size = Math.min(
    ...metrics.map(({ value, maxWidth }) => fitFontSize(value ?? '', maxWidth, maxSize)),
  );
  return (
    <Row>
      {metrics.map(({ label, value, maxWidth }, index) => (
        <Column
          key={label}
          align={index === metrics.length - 1 ? 'flex-end' : 'flex-start'}
          style={{ flex: maxWidth }}
        >
          <Text variant="label" color="textMuted">
            {value !== null && label}
          </Text>
          <Text variant="metric" size={size}>
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** The standard card when there is room: every figure, over full-width buttons. */
export function FullCard(card: CardProps): ReactNode {
  const { course, runner, content, width, height } = card;
  const hasSplits = height >= MIN_HEIGHT_FOR_SPLITS;
  const buttonHeight = clampValue(height * 0.42 - 34, 48, 200);
  const tableHeight = height - buttonHeight - FIXED_CONTENT_HEIGHT - width / 6;
  const hasTable = tableHeight >= MIN_TABLE_HEIGHT;
  const nameSize = clampValue(Math.min(width / 22, height / 12), 18, 32);
  const buttonTextSize = clampValue(buttonHeight / 3, 24, 44);

  return (
    <CardFrame
      card={card}
      borderRadius={RADIUS.card}
      style={hasSplits ? styles.frame : styles.shortFrame}
    >
      <CardBody card={card} style={styles.body}>
        <Column gap={hasSplits ? 'sm' : 'xs'}>
          <Row gap="sm">
            <LaneBadge lane={runner.lane} size={nameSize + 6} />
            <Text variant="rowTitle" size={nameSize} numberOfLines={1} style={flexStyles.fill}>
              {runner.displayName}
            </Text>
            {!hasSplits && content.goalDifferenceMs !== null && (
              <GoalDifference differenceMs={content.goalDifferenceMs} size={18} />
            )}
            <StatusLabel status={content.status} size={nameSize * 0.66} />
            <RunnerClock runner={runner} size={nameSize + 4} color="textSecondary" />
          </Row>
          {course.totalLaps !== null && (
            <LapProgress runner={runner} totalLaps={course.totalLaps} />
          )}
        </Column>
        <Metrics {...card} />
        {hasTable && <SplitTable course={course} runner={runner} maxHeight={tableHeight} />}
        {hasSplits && (
          <Row gap="sm" justify="flex-end" style={styles.detailRow}>
            {!hasTable && <EarlierSplits runner={runner} />}
            <GoalBadge course={course} runner={runner} />
          </Row>
        )}
      </CardBody>
      <Row gap="sm" align="stretch" style={{ height: buttonHeight }}>
        <FinishButton card={card} textSize={20} style={styles.finishButton} />
        <SplitButton
          card={card}
          textSize={buttonTextSize}
          textWidth={width / 2}
          hitMargin={SPACING.sm}
          style={styles.splitButton}
        />
      </Row>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.sm, padding: SPACING.md },
  shortFrame: { gap: SPACING.xs, padding: 10 },
  body: { justifyContent: 'space-between', paddingHorizontal: 2 },
  detailRow: { minHeight: 22 },
  finishButton: { flex: 1, flexDirection: 'row', gap: 6, borderRadius: RADIUS.control },
  splitButton: { flex: 2, borderRadius: RADIUS.control },
});
