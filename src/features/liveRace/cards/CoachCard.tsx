import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { clampValue } from '@/domain/collections';
import { useServices } from '@/services/services';
import { RADIUS } from '@/themes/metrics';

import { UNDO_ACTION } from './CardBody';
import { FinishButton } from './CardButtons';
import { describeCard, type CardProps } from './cardContent';
import { CardFrame } from './CardFrame';
import { CoachFigures } from './CoachFigures';
import { CoachStrip } from './CoachStrip';
import { scaleSizes } from './scaleSizes';

/** The card size at which text has a scale of 1. */
const DESIGN_SIZE = { width: 184, height: 108 };
const MAX_SCALE = 2.6;
/** At a scale of 1, which is also their minimum. */
const FINISH_SIZES = { text: 14, width: 46 };
const MAX_FINISH_SCALE = 1.7;

interface CoachCardProps extends CardProps {
  shortName: string;
  /** The card's outer edge, away from the next runner. */
  finishEdge: 'left' | 'right';
}

/** The coach mode card, whose whole body is a SPLIT. */
export function CoachCard({ shortName, finishEdge, ...card }: CoachCardProps): ReactNode {
  const { runner, content, actions, width, height } = card;
  const { clock } = useServices();
  const scale = Math.min(width / DESIGN_SIZE.width, height / DESIGN_SIZE.height, MAX_SCALE);
  const finishSizes = scaleSizes(FINISH_SIZES, clampValue(scale, 1, MAX_FINISH_SCALE));
  const label = `Split ${runner.displayName}`;

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === UNDO_ACTION.name) actions.undoLastTap(clock.getMonotonicMs());
    else actions.recordSplit(clock.getMonotonicMs());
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
        aria-label={label}
        aria-valuetext={describeCard(runner, content)}
        accessibilityActions={[{ name: 'activate', label }, UNDO_ACTION]}
        onAccessibilityAction={runAccessibilityAction}
        onAccessibilityTap={() => actions.recordSplit(clock.getMonotonicMs())}
        style={styles.body}
      >
        <CoachFigures card={card} name={shortName} scale={scale} />
        <CoachStrip card={card} scale={scale} />
      </View>
      <FinishButton card={card} textSize={finishSizes.text} style={{ width: finishSizes.width }} />
    </CardFrame>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, pointerEvents: 'box-only' } });
