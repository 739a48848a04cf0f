import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { LaneBadge } from '@/components/LaneBadge';
import { Column, flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { clampValue } from '@/domain/collections';
import { useServices } from '@/services/services';
import { MIN_TARGET_SIZE, RADIUS } from '@/themes/metrics';
import { useTheme } from '@/themes/ThemeContext';
import { fitFontSize } from '@/themes/typography';

import { UNDO_ACTION } from './CardBody';
import { FinishButton, getSplitText, SPLIT_COLORS } from './CardButtons';
import { describeCard, hasRunnerEnded, type CardProps } from './cardContent';
import { CardFrame } from './CardFrame';
import { RunnerClock } from './RunnerClock';
import { ShortProjection } from './ShortProjection';
import { StatusLabel } from './StatusLabel';
import { TapButton } from '../touch/TapButton';

/** The card size for which the sizes below are written. */
const DESIGN_SIZE = { width: 184, height: 108 };
const MIN_HEIGHT_FOR_STATUS_LINE = 124;
const MIN_WIDTH_FOR_INLINE_ICON = 210;

interface CoachCardProps extends CardProps {
  shortName: string;
  /** The card's outer edge, away from the next runner. */
  finishEdge: 'left' | 'right';
}

interface FiguresProps {
  card: CardProps;
  shortName: string;
  scale: number;
}

function Figures({ card, shortName, scale }: FiguresProps): ReactNode {
  const { runner, content, width, height } = card;
  const hasStatusLine = height >= MIN_HEIGHT_FOR_STATUS_LINE * scale;
  const splitSize = fitFontSize(content.lastSplit + content.lapCount, 146 * scale, 30 * scale);
  return (
    <Column justify="center" style={[flexStyles.fill, { paddingHorizontal: 7 * scale }]}>
      <Row style={{ gap: 6 * scale }}>
        <LaneBadge lane={runner.lane} size={21 * scale} />
        <Text variant="heading" size={21 * scale} numberOfLines={1} style={flexStyles.fill}>
          {shortName}
        </Text>
      </Row>
      <Row align="baseline" justify="space-between" style={{ marginVertical: -2 * scale }}>
        <Text variant="metric" size={splitSize}>
          {content.lastSplit}
        </Text>
        <Text variant="metric" size={splitSize * 0.7}>
          {content.lapCount}
        </Text>
      </Row>
      <View
        style={
          hasStatusLine ? { minHeight: 36 * scale } : [styles.sharedLine, { minHeight: 18 * scale }]
        }
      >
        <ShortProjection
          content={content}
          size={
            hasStatusLine
              ? 17 * scale
              : fitFontSize(content.projection ?? '', 52 * scale, 15 * scale)
          }
        />
        <StatusLabel
          status={content.status}
          size={(hasStatusLine ? 11.5 : 10.5) * scale}
          hasIcon={hasStatusLine || width >= MIN_WIDTH_FOR_INLINE_ICON * scale}
        />
      </View>
    </Column>
  );
}

/** The coach mode card. Its whole body is a SPLIT, and its strip records at touch-down. */
export function CoachCard({ shortName, finishEdge, ...card }: CoachCardProps): ReactNode {
  const { runner, content, actions, width, height } = card;
  const { colors } = useTheme();
  const { clock } = useServices();
  const scale = Math.min(width / DESIGN_SIZE.width, height / DESIGN_SIZE.height, 2.6);
  const stripColors = SPLIT_COLORS[runner.status];
  const stripTextSize = Math.max(19, 19 * scale);

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action =
      nativeEvent.actionName === UNDO_ACTION.name ? actions.undoLastTap : actions.recordSplit;
    action(clock.getMonotonicMs());
  }

  return (
    <CardFrame
      card={card}
      borderRadius={RADIUS.control}
      style={{ flexDirection: finishEdge === 'left' ? 'row-reverse' : 'row' }}
      onTap={actions.recordSplit}
    >
      <View
        accessible
        role="button"
        aria-label={`Split ${runner.displayName}`}
        aria-valuetext={describeCard(runner, content)}
        accessibilityActions={[{ name: 'activate' }, UNDO_ACTION]}
        onAccessibilityAction={runAccessibilityAction}
        onAccessibilityTap={() => actions.recordSplit(clock.getMonotonicMs())}
        style={styles.body}
      >
        <Figures card={card} shortName={shortName} scale={scale} />
        <TapButton
          testID={`split-strip-${runner.lane}`}
          isEnabled={runner.status === 'running'}
          style={{
            flexDirection: 'row',
            justifyContent: hasRunnerEnded(runner) ? 'center' : 'space-between',
            height: Math.max(24, height * 0.22, height - 150 * scale),
            paddingHorizontal: 7 * scale,
            backgroundColor: colors[stripColors.fill],
          }}
          onPress={actions.recordSplit}
        >
          <Text variant="button" size={stripTextSize} color={stripColors.text}>
            {getSplitText(runner)}
          </Text>
          <RunnerClock
            runner={runner}
            size={stripTextSize}
            maxWidth={width * 0.4}
            color={stripColors.text}
          />
        </TapButton>
      </View>
      <FinishButton
        card={card}
        textSize={clampValue(14 * scale, 14, 22)}
        style={{ width: clampValue(46 * scale, MIN_TARGET_SIZE, 84) }}
      />
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, pointerEvents: 'box-only' },
  sharedLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
