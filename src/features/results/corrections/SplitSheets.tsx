import type { ReactNode } from 'react';

import { RunnerChoiceSheet } from '@/components/RunnerChoiceSheet';
import { TimeSheet } from '@/components/TimeSheet';
import { RowGroup } from '@/components/ui/Card';
import { PressableRow } from '@/components/ui/ListRow';
import { Menu } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { deleteSplit, editSplit, insertSplit, moveSplit } from '@/domain/race/corrections';
import { suggestMissedSplitMs } from '@/domain/race/missedSplit';
import type { Split } from '@/domain/race/types';
import { getSplitLabel } from '@/domain/results/runnerResult';
import { formatTime } from '@/domain/time/formatTime';
import { useSubmission } from '@/hooks/useSubmission';

import type { StepProps } from './step';

type SplitStepProps = StepProps & { split: Split };

const FIELD_LABEL = 'Time on the race clock';

function describeNewSplit(otherSplits: Split[], elapsedMs: number): string {
  const earlierSplits = otherSplits.filter((split) => split.elapsedMs < elapsedMs);
  const splitMs = elapsedMs - (earlierSplits.at(-1)?.elapsedMs ?? 0);
  return `That makes split ${earlierSplits.length + 1} a ${formatTime(splitMs)}.`;
}

export function SplitListSheet({ race, runner, onStep, onClose }: StepProps): ReactNode {
  return (
    <Sheet title="Which split?" subtitle={runner.displayName} onClose={onClose}>
      <RowGroup>
        {runner.splits.map((split) => (
          <PressableRow
            key={split.index}
            label={`Edit split ${split.index}, ${formatTime(split.splitMs)}`}
            title={getSplitLabel(race, runner, split.index)}
            subtitle={`At ${formatTime(split.elapsedMs)}${split.isEdited ? ' · edited' : ''}`}
            trailing={<Text variant="metric">{formatTime(split.splitMs)}</Text>}
            onPress={() => onStep({ name: 'editSplit', split })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function EditSplitSheet({
  race,
  runner,
  split,
  updateRace,
  onStep,
  onClose,
}: SplitStepProps): ReactNode {
  const deletion = useSubmission(onClose);
  const otherSplits = runner.splits.filter(({ index }) => index !== split.index);
  return (
    <TimeSheet
      title={`Edit split ${split.index}`}
      subtitle={runner.displayName}
      fieldLabel={FIELD_LABEL}
      submitLabel="Save"
      initialMs={split.elapsedMs}
      describeEffect={(elapsedMs) => describeNewSplit(otherSplits, elapsedMs)}
      onSubmit={(elapsedMs) =>
        updateRace((stored) => editSplit(stored, runner.id, split.index, elapsedMs)).then(onClose)
      }
      onClose={onClose}
    >
      <Menu
        actions={[
          race.runners.length > 1 && {
            label: 'Move to another runner',
            icon: 'swap-horizontal',
            onPress: () => onStep({ name: 'moveSplit', split }),
          },
          {
            label: 'Delete split',
            icon: 'trash',
            isDestructive: true,
            onPress: () =>
              deletion.submitAction(() =>
                updateRace((stored) => deleteSplit(stored, runner.id, split.index)),
              ),
          },
        ]}
      />
      <FieldError message={deletion.errorMessage} />
    </TimeSheet>
  );
}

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

export function InsertSplitSheet({ race, runner, updateRace, onClose }: StepProps): ReactNode {
  return (
    <TimeSheet
      title="Insert a missed split"
      subtitle={runner.displayName}
      fieldLabel={FIELD_LABEL}
      submitLabel="Insert split"
      initialMs={suggestMissedSplitMs(race, runner)}
      describeEffect={(elapsedMs) => describeNewSplit(runner.splits, elapsedMs)}
      onSubmit={(elapsedMs) =>
        updateRace((stored) => insertSplit(stored, runner.id, elapsedMs)).then(onClose)
      }
      onClose={onClose}
    />
  );
}
