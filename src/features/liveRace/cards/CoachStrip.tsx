import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/themes/ThemeContext';

import { getSplitText, SPLIT_COLORS } from './CardButtons';
import { hasRunnerEnded, type CardProps } from './cardContent';
import { RunnerClock } from './RunnerClock';
import { scaleSizes } from './scaleSizes';
import { TapButton } from '../touch/TapButton';

/** At a scale of 1. */
const SIZES = { padding: 7, text: 19, maxFiguresHeight: 150, minStackedHeight: 70 };
const MIN_HEIGHT = 24;
const MIN_HEIGHT_RATIO = 0.22;
const CLOCK_WIDTH_RATIO = 0.4;
const STACKED_TEXT_FACTOR = 1.8;

/** The SPLIT area of a coach card, which records at touch-down. It takes any spare height. */
export function CoachStrip({ card, scale }: { card: CardProps; scale: number }): ReactNode {
  const { runner, actions, width, height } = card;
  const { colors } = useTheme();
  const { fill, text: color } = SPLIT_COLORS[runner.status];
  const sizes = scaleSizes(SIZES, scale);
  const stripHeight = Math.max(
    MIN_HEIGHT,
    height * MIN_HEIGHT_RATIO,
    height - sizes.maxFiguresHeight,
  );
  const isStacked = stripHeight >= sizes.minStackedHeight;
  // White on the accent needs the unscaled size for its contrast.
  const textSize = Math.max(SIZES.text, sizes.text);

  return (
    <TapButton
      testID={`split-strip-${runner.lane}`}
      isEnabled={runner.status === 'running'}
      style={{
        flexDirection: isStacked ? 'column' : 'row',
        justifyContent: isStacked || hasRunnerEnded(runner) ? 'center' : 'space-between',
        height: stripHeight,
        paddingHorizontal: sizes.padding,
        backgroundColor: colors[fill],
      }}
      onPress={actions.recordSplit}
    >
      <Text
        variant="button"
        size={isStacked ? textSize * STACKED_TEXT_FACTOR : textSize}
        color={color}
      >
        {getSplitText(runner)}
      </Text>
      <RunnerClock
        runner={runner}
        size={textSize}
        maxWidth={width * CLOCK_WIDTH_RATIO}
        color={color}
      />
    </TapButton>
  );
}
