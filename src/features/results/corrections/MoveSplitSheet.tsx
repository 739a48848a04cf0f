import type { ReactNode } from 'react';

import { RunnerChoiceSheet } from '@/components/RunnerChoiceSheet';
import { moveSplit } from '@/domain/race/corrections';
import { formatTime } from '@/domain/time/formatTime';
import { useSubmission } from '@/hooks/useSubmission';

import type { SplitStepProps } from './step';

export function MoveSplitSheet({
  race,
  runner,
  split,
  updateRace,
  onClose,
}: SplitStepProps): ReactNode {
  const { errorMessage, submitAction } = useSubmission(onClose);
  return (
    <RunnerChoiceSheet
      title="Whose split was it?"
      subtitle={`The tap at ${formatTime(split.elapsedMs)} moves to them.`}
      runners={race.runners.filter(({ id }) => id !== runner.id)}
      errorMessage={errorMessage}
      onSelect={(target) =>
        submitAction(() =>
          updateRace((stored) => moveSplit(stored, runner.id, split.index, target.id)),
        )
      }
      onClose={onClose}
    />
  );
}
