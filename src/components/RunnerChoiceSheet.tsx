import type { ReactNode } from 'react';

import type { Runner } from '@/domain/race/types';

import { LaneBadge } from './LaneBadge';
import { RowGroup } from './ui/Card';
import { PressableRow } from './ui/ListRow';
import { Sheet } from './ui/Sheet';

interface RunnerChoiceSheetProps {
  title: string;
  subtitle: string;
  runners: Runner[];
  errorMessage?: string | null;
  onSelect(runner: Runner): void;
  onClose(): void;
}

export function RunnerChoiceSheet({
  runners,
  onSelect,
  ...sheetProps
}: RunnerChoiceSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {runners.map((runner) => (
          <PressableRow
            key={runner.id}
            title={runner.displayName}
            leading={<LaneBadge lane={runner.lane} />}
            onPress={() => onSelect(runner)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
