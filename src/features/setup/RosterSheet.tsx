import type { ReactElement, ReactNode } from 'react';

import { getAthleteRowProps } from '@/components/athleteRowProps';
import { AthleteSearchList } from '@/components/AthleteSearchList';
import { LaneBadge } from '@/components/LaneBadge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PressableRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { createAthleteEntry, RUNNER_LIMIT_MESSAGE } from '@/domain/race/runnerEntries';
import { MAX_RUNNERS, type RunnerEntry } from '@/domain/race/types';
import type { Athlete } from '@/domain/roster/athlete';

interface RosterSheetProps {
  runners: RunnerEntry[];
  onChange(runners: RunnerEntry[]): void;
  onClose(): void;
}

/** Picks athletes for the race. They take lanes in the order in which they are picked. */
export function RosterSheet({ runners, onChange, onClose }: RosterSheetProps): ReactNode {
  const isFull = runners.length >= MAX_RUNNERS;

  function renderAthlete(athlete: Athlete): ReactElement {
    const index = runners.findIndex((runner) => runner.athleteId === athlete.id);
    const isSelected = index !== -1;
    const others = runners.filter((runner) => runner.athleteId !== athlete.id);
    return (
      <PressableRow
        {...getAthleteRowProps(athlete)}
        role="checkbox"
        aria-checked={isSelected}
        disabled={isFull && !isSelected}
        trailing={
          isSelected ? (
            <LaneBadge lane={index + 1} size={28} />
          ) : (
            <Icon name="add-circle-outline" size={28} color="textMuted" />
          )
        }
        onPress={() => onChange(isSelected ? others : [...runners, createAthleteEntry(athlete)])}
      />
    );
  }

  return (
    <Sheet
      isFullHeight
      title="Pick from your roster"
      subtitle={isFull ? RUNNER_LIMIT_MESSAGE : `${runners.length} of ${MAX_RUNNERS} lanes filled`}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <AthleteSearchList renderAthlete={renderAthlete} />
    </Sheet>
  );
}
