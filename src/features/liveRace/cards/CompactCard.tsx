import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LaneBadge } from '@/components/LaneBadge';
import { flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { clampValue } from '@/domain/collections';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/themes/metrics';
import { fitFontSize } from '@/themes/typography';

import { CardBody } from './CardBody';
import { FinishButton, SplitButton } from './CardButtons';
import type { CardProps } from './cardContent';
import { CardFrame } from './CardFrame';
import { RunnerClock } from './RunnerClock';
import { ShortProjection } from './ShortProjection';
import { StatusLabel } from './StatusLabel';

/** The card size for which the sizes below are written. */
const DESIGN_SIZE = { width: 374, height: 50 };
const MIN_HEIGHT_FOR_THREE_LINES = 98;
const MAX_FULL_NAME_LENGTH = 13;

/** The standard card for a large heat: figures on the left, buttons on the right. */
export function CompactCard({ shortName, ...card }: CardProps & { shortName: string }): ReactNode {
  const { runner, content, width, height } = card;
  const scale = Math.min(width / DESIGN_SIZE.width, height / DESIGN_SIZE.height, 1.6);
  const hasThreeLines = height >= MIN_HEIGHT_FOR_THREE_LINES * scale;
  const inset = clampValue(Math.floor((height - MIN_TARGET_SIZE) / 3), 0, 6);
  const borderRadius = RADIUS.control - inset / 2;

  const clock = <RunnerClock runner={runner} size={16 * scale} color="textSecondary" />;
  const lapCount = (
    <Text variant="metric" size={(hasThreeLines ? 24 : 16) * scale}>
      {content.lapCount}
    </Text>
  );
  const lastSplit = (
    <Text
      variant="metric"
      size={hasThreeLines ? 32 * scale : fitFontSize(content.lastSplit, 74 * scale, 22 * scale)}
    >
      {content.lastSplit}
    </Text>
  );

  return (
    <CardFrame
      card={card}
      borderRadius={RADIUS.control}
      style={[styles.frame, { paddingRight: inset }]}
    >
      <CardBody card={card} style={[styles.body, hasThreeLines && styles.tallBody]}>
        <Row style={styles.nameRow}>
          <LaneBadge lane={runner.lane} size={20 * scale} />
          <Text
            variant="strong"
            size={(hasThreeLines ? 16 : 14) * scale}
            numberOfLines={1}
            style={flexStyles.fill}
          >
            {runner.displayName.length <= MAX_FULL_NAME_LENGTH ? runner.displayName : shortName}
          </Text>
          {!hasThreeLines && lapCount}
          {clock}
        </Row>
        {hasThreeLines && (
          <Row align="baseline" justify="space-between">
            {lastSplit}
            {lapCount}
          </Row>
        )}
        <Row style={styles.figureRow}>
          {!hasThreeLines && lastSplit}
          <Row justify="space-between" style={flexStyles.fill}>
            <ShortProjection
              content={content}
              size={
                hasThreeLines
                  ? 19 * scale
                  : fitFontSize(content.projection ?? '', 58 * scale, 15 * scale)
              }
            />
            <StatusLabel
              status={content.status}
              size={(hasThreeLines ? 12 : 11) * scale}
              hasIcon={hasThreeLines || width >= DESIGN_SIZE.width}
            />
          </Row>
        </Row>
      </CardBody>
      <FinishButton
        card={card}
        textSize={14 * scale}
        style={{
          width: Math.max(MIN_TARGET_SIZE, width * 0.13),
          marginVertical: inset,
          borderRadius,
        }}
      />
      <SplitButton
        card={card}
        textSize={22 * scale}
        textWidth={width * 0.19}
        hitMargin={inset}
        style={{
          width: width * (hasThreeLines ? 0.27 : 0.21),
          marginVertical: inset,
          borderRadius,
        }}
      />
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: 6 },
  body: { justifyContent: 'center', paddingLeft: SPACING.sm },
  tallBody: {
    justifyContent: 'space-evenly',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  nameRow: { gap: 6 },
  figureRow: { gap: SPACING.sm },
});
