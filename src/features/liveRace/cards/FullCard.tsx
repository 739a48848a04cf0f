import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GoalBadge } from '@/components/GoalBadge';
import { LaneBadge } from '@/components/LaneBadge';
import { Column, flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/themes/metrics';

import { CardBody } from './CardBody';
import { FinishButton, SplitButton } from './CardButtons';
import type { CardProps } from './cardContent';
import { CardFrame } from './CardFrame';
import { EarlierSplits } from './EarlierSplits';
import { getFullCardLayout } from './fullCardLayout';
import { LapProgress } from './LapProgress';
import { Metrics } from './Metrics';
import { RunnerClock } from './RunnerClock';
import { scaleSizes } from './scaleSizes';
import { GoalDifference } from './ShortProjection';
import { SplitTable } from './SplitTable';
import { StatusLabel } from './StatusLabel';

/** Multiples of the name's font size. */
const HEADER_RATIOS = { badge: 1.3, goal: 1, status: 0.66, clock: 1.2 };
const FINISH_TEXT_SIZE = 20;

/** The standard card when there is room: every figure, over full-width buttons. */
export function FullCard(card: CardProps): ReactNode {
  const { course, runner, content, width } = card;
  const { nameSize, metricSize, hasDetails, tableHeight, buttonHeight, splitTextSize } =
    getFullCardLayout(card);
  const sizes = scaleSizes(HEADER_RATIOS, nameSize);
  const hasTable = tableHeight > 0;

  return (
    <CardFrame
      card={card}
      borderRadius={RADIUS.card}
      style={hasDetails ? styles.frame : styles.shortFrame}
    >
      <CardBody card={card} style={styles.body}>
        <Column gap={hasDetails ? 'sm' : 'xs'}>
          <Row gap="sm">
            <LaneBadge lane={runner.lane} size={sizes.badge} />
            <Text variant="rowTitle" size={nameSize} numberOfLines={1} style={flexStyles.fill}>
              {runner.displayName}
            </Text>
            {!hasDetails && content.goalDifferenceMs !== null && (
              <GoalDifference differenceMs={content.goalDifferenceMs} size={sizes.goal} />
            )}
            <StatusLabel status={content.status} size={sizes.status} />
            <RunnerClock runner={runner} size={sizes.clock} color="textSecondary" />
          </Row>
          <LapProgress course={course} runner={runner} />
        </Column>
        <Metrics card={card} maxSize={metricSize} />
        {hasTable && <SplitTable card={card} maxHeight={tableHeight} />}
        {hasDetails && (
          <Row gap="sm" justify="flex-end" style={styles.detailRow}>
            {!hasTable && <EarlierSplits runner={runner} />}
            <GoalBadge course={course} runner={runner} />
          </Row>
        )}
      </CardBody>
      <Row gap="sm" align="stretch" style={{ height: buttonHeight }}>
        <FinishButton card={card} textSize={FINISH_TEXT_SIZE} style={styles.finishButton} />
        <SplitButton
          card={card}
          textSize={splitTextSize}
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
