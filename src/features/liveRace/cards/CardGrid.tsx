import { memo, useMemo, type ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Flex';
import { splitIntoChunks } from '@/domain/collections';
import type { Course } from '@/domain/course/course';
import { abbreviateName, abbreviateUniquely } from '@/domain/names';
import { getRunnerNames } from '@/domain/race/race';
import type { Race, Runner } from '@/domain/race/types';

import { getCardContent } from './cardContent';
import { CoachCard } from './CoachCard';
import { CompactCard } from './CompactCard';
import { FullCard } from './FullCard';
import type { CardVariant, LiveLayout } from '../liveLayout';
import { useRunnerActions } from '../useRunnerActions';

interface RunnerCardProps {
  course: Course;
  runner: Runner;
  shortName: string;
  variant: CardVariant;
  finishEdge: 'left' | 'right';
  width: number;
  height: number;
}

/** A tap replaces one `runner` object, so `memo` re-renders that card alone. */
const RunnerCard = memo(function RunnerCard({
  variant,
  shortName,
  finishEdge,
  ...props
}: RunnerCardProps): ReactNode {
  const actions = useRunnerActions(props.runner.id);
  const card = { ...props, actions, content: getCardContent(props.course, props.runner) };
  if (variant === 'full') return <FullCard {...card} />;
  if (variant === 'compact') return <CompactCard {...card} shortName={shortName} />;
  return <CoachCard {...card} shortName={shortName} finishEdge={finishEdge} />;
});

export function CardGrid({ race, layout }: { race: Race; layout: LiveLayout }): ReactNode {
  const { mode, lapLengthM, totalLaps, cumulativeDistancesM } = race;
  const course = useMemo(
    () => ({ mode, lapLengthM, totalLaps, cumulativeDistancesM }),
    [mode, lapLengthM, totalLaps, cumulativeDistancesM],
  );
  const names = getRunnerNames(race);

  return (
    <Column style={{ gap: layout.gap }}>
      {splitIntoChunks(race.runners, layout.columnCount).map((runners, rowIndex) => (
        <Row key={rowIndex} style={{ gap: layout.gap }}>
          {runners.map((runner, columnIndex) => (
            <RunnerCard
              key={runner.id}
              course={course}
              runner={runner}
              shortName={abbreviateUniquely(runner.displayName, names, abbreviateName)}
              variant={layout.variant}
              finishEdge={columnIndex === 0 ? 'left' : 'right'}
              width={layout.cardWidth}
              height={layout.cardHeight}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
