import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Runner, RunnerStatus } from '@/domain/race/types';
import { formatFinalTime } from '@/domain/results/runnerResult';
import type { ColorName } from '@/themes/colors';
import { useTheme } from '@/themes/ThemeContext';
import { fitFontSize } from '@/themes/typography';

import { hasRunnerEnded, type CardProps } from './cardContent';
import { TapButton } from '../touch/TapButton';

export const SPLIT_COLORS: Record<RunnerStatus, { fill: ColorName; text: ColorName }> = {
  waiting: { fill: 'accentFill', text: 'accentText' },
  running: { fill: 'accent', text: 'onAccent' },
  finished: { fill: 'successFill', text: 'success' },
  dnf: { fill: 'surfaceRaised', text: 'textSecondary' },
};

/** The SPLIT button shows the result once the runner is done. */
export function getSplitText(runner: Runner): string {
  return hasRunnerEnded(runner) ? formatFinalTime(runner.finishMs) : 'SPLIT';
}

interface CardButtonProps {
  card: CardProps;
  textSize: number;
  style: StyleProp<ViewStyle>;
}

interface SplitButtonProps extends CardButtonProps {
  textWidth: number;
  hitMargin: number;
}

export function SplitButton({
  card,
  textSize,
  textWidth,
  hitMargin,
  style,
}: SplitButtonProps): ReactNode {
  const { runner, actions } = card;
  const { fill, text: color } = SPLIT_COLORS[runner.status];
  const text = getSplitText(runner);
  return (
    <TapButton
      label={`Split ${runner.displayName}`}
      isEnabled={runner.status === 'running'}
      style={[{ backgroundColor: useTheme().colors[fill] }, style]}
      hitMargin={hitMargin}
      onPress={actions.recordSplit}
    >
      <Text variant="button" size={fitFontSize(text, textWidth, textSize)} color={color}>
        {text}
      </Text>
    </TapButton>
  );
}

export function FinishButton({ card, textSize, style }: CardButtonProps): ReactNode {
  const { runner, actions } = card;
  const isEnabled = runner.status === 'running';
  const isFinished = runner.status === 'finished';
  const color = isEnabled ? 'textPrimary' : 'textMuted';
  return (
    <TapButton
      label={`Finish ${runner.displayName}`}
      isEnabled={isEnabled}
      style={[{ backgroundColor: useTheme().colors.surfaceRaised }, style]}
      onPress={actions.recordFinish}
    >
      <Icon
        name={isFinished ? 'checkmark-circle' : 'flag'}
        size={textSize}
        color={isFinished ? 'success' : color}
      />
      <Text variant="button" size={textSize} color={color}>
        {isFinished ? 'DONE' : 'FINISH'}
      </Text>
    </TapButton>
  );
}
