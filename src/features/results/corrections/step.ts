import type { Race, Runner, Split } from '@/domain/race/types';
import type { UpdateRace } from '@/hooks/useTransaction';

export type CorrectionStep =
  | {
      name:
        'menu' | 'splits' | 'insertSplit' | 'officialTime' | 'linkAthlete' | 'rename' | 'revert';
    }
  | { name: 'editSplit' | 'moveSplit'; split: Split }
  | { name: 'alignRunners'; shiftMs: number; runnerCount: number };

export interface StepProps {
  race: Race;
  runner: Runner;
  updateRace: UpdateRace;
  onStep(step: CorrectionStep): void;
  onClose(): void;
}

export type SplitStepProps = StepProps & { split: Split };
