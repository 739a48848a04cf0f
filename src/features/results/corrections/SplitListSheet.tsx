import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { PressableRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getSplitLabel } from '@/domain/results/runnerResult';
import { formatTime } from '@/domain/time/formatTime';

import type { StepProps } from './step';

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
