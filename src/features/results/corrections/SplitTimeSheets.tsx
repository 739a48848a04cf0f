import type { ReactNode } from 'react';

import { TimeSheet } from '@/components/TimeSheet';
import { FieldError } from '@/components/ui/FieldError';
import { Menu } from '@/components/ui/Menu';
import { deleteSplit, editSplit, insertSplit } from '@/domain/race/corrections';
import { suggestMissedSplitMs } from '@/domain/race/missedSplit';
import type { Split } from '@/domain/race/types';
import { formatTime } from '@/domain/time/formatTime';
import { useSubmission } from '@/hooks/useSubmission';

import type { SplitStepProps, StepProps } from './step';

const FIELD_LABEL = 'Time on the race clock';

function describeNewSplit(otherSplits: Split[], elapsedMs: number): string {
  const earlierSplits = otherSplits.filter((split) => split.elapsedMs < elapsedMs);
  const splitMs = elapsedMs - (earlierSplits.at(-1)?.elapsedMs ?? 0);
  return `That makes split ${earlierSplits.length + 1} a ${formatTime(splitMs)}.`;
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
