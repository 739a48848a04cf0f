import { useState, type ReactNode } from 'react';

import { NameSheet } from '@/components/NameSheet';
import { getRunner } from '@/domain/race/race';
import { renameRunner } from '@/domain/race/runnerIdentity';
import type { Race, Runner } from '@/domain/race/types';
import { useUpdateRace } from '@/hooks/useTransaction';

import { LinkAthleteSheet } from './LinkAthleteSheet';
import { MoveSplitSheet } from './MoveSplitSheet';
import { AlignRunnersSheet, OfficialTimeSheet } from './OfficialTimeSheets';
import { RevertDialog } from './RevertDialog';
import { RunnerMenuSheet } from './RunnerMenuSheet';
import { SplitListSheet } from './SplitListSheet';
import { EditSplitSheet, InsertSplitSheet } from './SplitTimeSheets';
import type { CorrectionStep, StepProps } from './step';

interface RunnerSheetsProps {
  race: Race;
  runnerId: string;
  onShareCard(runner: Runner): void;
  onClose(): void;
}

/** The sheets behind a runner's row, one at a time. */
export function RunnerSheets({
  race,
  runnerId,
  onShareCard,
  onClose,
}: RunnerSheetsProps): ReactNode {
  const [step, setStep] = useState<CorrectionStep>({ name: 'menu' });
  const updateRace = useUpdateRace(race.id);
  const runner = getRunner(race, runnerId);
  const props: StepProps = { race, runner, updateRace, onStep: setStep, onClose };

  switch (step.name) {
    case 'menu':
      return <RunnerMenuSheet {...props} onShareCard={onShareCard} />;
    case 'splits':
      return <SplitListSheet {...props} />;
    case 'editSplit':
      return <EditSplitSheet {...props} split={step.split} />;
    case 'moveSplit':
      return <MoveSplitSheet {...props} split={step.split} />;
    case 'insertSplit':
      return <InsertSplitSheet {...props} />;
    case 'officialTime':
      return <OfficialTimeSheet {...props} />;
    case 'alignRunners':
      return <AlignRunnersSheet {...props} shiftMs={step.shiftMs} runnerCount={step.runnerCount} />;
    case 'linkAthlete':
      return <LinkAthleteSheet {...props} />;
    case 'revert':
      return <RevertDialog raceId={race.id} onClose={onClose} />;
    case 'rename':
      return (
        <NameSheet
          title="Rename runner"
          fieldLabel="Runner name"
          initialName={runner.displayName}
          action={{
            label: 'Save',
            onSubmit: (name) => updateRace((stored) => renameRunner(stored, runnerId, name)),
          }}
          onClose={onClose}
        />
      );
  }
}
