import type { ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { getAverageSplitMs } from '@/domain/results/runnerResult';
import { formatTime } from '@/domain/time/formatTime';
import { fitFontSize } from '@/themes/typography';

import { hasRunnerEnded, type CardProps } from './cardContent';
import { scaleSizes } from './scaleSizes';

/** Each column's fraction of the card's width. */
const WIDTH_RATIOS = { lap: 0.22, split: 0.36, summary: 0.38 };

/** The average replaces the projection once the runner's race is over. */
function getSummary({ course, runner, content }: CardProps): { label: string; value: string } {
  if (content.projection !== null) return { label: 'Projected', value: content.projection };

  const averageMs = hasRunnerEnded(runner) ? getAverageSplitMs(course, runner) : null;
  return averageMs === null
    ? { label: '', value: '' }
    : { label: 'Average', value: formatTime(averageMs) };
}

/** The three large figures of a full card, in one font size. */
export function Metrics({ card, maxSize }: { card: CardProps; maxSize: number }): ReactNode {
  const widths = scaleSizes(WIDTH_RATIOS, card.width);
  const columns = [
    { label: 'Lap', value: card.content.lapCount, width: widths.lap },
    { label: 'Last split', value: card.content.lastSplit, width: widths.split },
    { ...getSummary(card), width: widths.summary },
  ];
  const size = Math.min(...columns.map(({ value, width }) => fitFontSize(value, width, maxSize)));

  return (
    <Row>
      {columns.map(({ label, value, width }, index) => (
        <Column
          key={index}
          align={index === columns.length - 1 ? 'flex-end' : 'flex-start'}
          style={{ flex: width }}
        >
          <Text variant="label" color="textMuted">
            {label}
          </Text>
          <Text variant="metric" size={size}>
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
