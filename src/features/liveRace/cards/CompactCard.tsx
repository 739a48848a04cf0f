import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { clampValue } from '@/domain/collections';
import { MIN_TARGET_SIZE, RADIUS } from '@/themes/metrics';

import { CardBody } from './CardBody';
import { FinishButton, SplitButton } from './CardButtons';
import type { CardProps } from './cardContent';
import { CardFrame } from './CardFrame';
import { scaleSizes } from './scaleSizes';
import { ThreeLineFigures } from './ThreeLineFigures';
import { TwoLineFigures } from './TwoLineFigures';

/** The card's smallest width, and each layout's smallest height, at which text has a scale of 1. */
const DESIGN_WIDTH = 374;
const DESIGN_HEIGHTS = { twoLines: 50, threeLines: 88 };
const MAX_SCALE = 1.6;
/** Three lines are used while they keep this fraction of the scale that two lines would have. */
const MIN_THREE_LINE_RATIO = 0.88;
/** Fractions of the card's width. */
const WIDTH_RATIOS = { finish: 0.13, narrowSplit: 0.21, wideSplit: 0.25, splitText: 0.19 };
const BUTTON_TEXT_SIZES = { finish: 14, split: 22 };
const MAX_BUTTON_INSET = 6;
const MAX_FULL_NAME_LENGTH = 13;

/** The standard card for a large heat: figures on the left, buttons on the right. */
export function CompactCard({ shortName, ...card }: CardProps & { shortName: string }): ReactNode {
  const { runner, width, height } = card;
  const twoLineScale = Math.min(width / DESIGN_WIDTH, height / DESIGN_HEIGHTS.twoLines, MAX_SCALE);
  const threeLineScale = Math.min(twoLineScale, height / DESIGN_HEIGHTS.threeLines);
  const hasThreeLines = threeLineScale >= twoLineScale * MIN_THREE_LINE_RATIO;

  const name = runner.displayName.length <= MAX_FULL_NAME_LENGTH ? runner.displayName : shortName;
  const textSizes = scaleSizes(BUTTON_TEXT_SIZES, twoLineScale);
  const widths = scaleSizes(WIDTH_RATIOS, width);
  const inset = clampValue(Math.floor((height - MIN_TARGET_SIZE) / 3), 0, MAX_BUTTON_INSET);
  const buttonStyle = { marginVertical: inset, borderRadius: RADIUS.control - inset / 2 };

  return (
    <CardFrame
      card={card}
      borderRadius={RADIUS.control}
      style={[styles.frame, { paddingRight: inset }]}
    >
      <CardBody card={card}>
        {hasThreeLines ? (
          <ThreeLineFigures card={card} name={name} scale={threeLineScale} />
        ) : (
          <TwoLineFigures
            card={card}
            name={name}
            scale={twoLineScale}
            hasStatusIcon={width >= DESIGN_WIDTH}
          />
        )}
      </CardBody>
      <FinishButton
        card={card}
        textSize={textSizes.finish}
        style={[buttonStyle, { width: Math.max(MIN_TARGET_SIZE, widths.finish) }]}
      />
      <SplitButton
        card={card}
        textSize={textSizes.split}
        textWidth={widths.splitText}
        hitMargin={inset}
        style={[buttonStyle, { width: hasThreeLines ? widths.wideSplit : widths.narrowSplit }]}
      />
    </CardFrame>
  );
}

const styles = StyleSheet.create({ frame: { flexDirection: 'row', gap: 6 } });
