import type { ReactNode } from 'react';

import { getAthleteRowProps } from '@/components/athleteRowProps';
import { AthleteSearchList } from '@/components/AthleteSearchList';
import { PressableRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { linkAthlete } from '@/domain/race/runnerIdentity';
import { useSubmission } from '@/hooks/useSubmission';

import type { StepProps } from './step';

export function LinkAthleteSheet({ runner, updateRace, onClose }: StepProps): ReactNode {
  const { errorMessage, submitAction } = useSubmission(onClose);
  return (
    <Sheet
      isFullHeight
      title={`Who is ${runner.displayName}?`}
      subtitle="The result counts toward their records."
      errorMessage={errorMessage}
      onClose={onClose}
    >
      <AthleteSearchList
        renderAthlete={(athlete) => (
          <PressableRow
            {...getAthleteRowProps(athlete)}
            onPress={() =>
              submitAction(() => updateRace((stored) => linkAthlete(stored, runner.id, athlete)))
            }
          />
        )}
      />
    </Sheet>
  );
}
