import type { ReactNode } from 'react';

import { fitCommonFontSize, fitFontSize } from '@/themes/typography';

import { Text, type TextProps } from './Text';

/** At this fraction of `size`, two lines are little taller than one. */
const TWO_LINE_SIZE_RATIO = 0.6;

/** Splits `text` after the space or hyphen nearest to its middle. */
function splitNearMiddle(text: string): string[] {
  const getDistance = (index: number): number => Math.abs(index - text.length / 2);
  const [breakIndex] = [...text.matchAll(/[ -]/g)]
    .map((match) => match.index + 1)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return breakIndex === undefined ? [text] : [text.slice(0, breakIndex), text.slice(breakIndex)];
}

interface FittedTextProps extends TextProps {
  variant: 'heading' | 'metric';
  size: number;
  maxWidth: number;
  children: string;
}

/** Condensed text that shrinks from `size` to fit `maxWidth`, on two lines when that is larger. */
export function FittedText({ size, maxWidth, children, ...props }: FittedTextProps): ReactNode {
  const lines = splitNearMiddle(children);
  const oneLineSize = fitFontSize(children, maxWidth, size);
  const twoLineSize = fitCommonFontSize(lines, maxWidth, size * TWO_LINE_SIZE_RATIO);
  return (
    <Text size={Math.max(oneLineSize, twoLineSize)} {...props}>
      {twoLineSize > oneLineSize ? lines.join('\n') : children}
    </Text>
  );
}
