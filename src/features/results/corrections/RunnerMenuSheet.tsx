import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Menu } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { getSplitLimit } from '@/domain/course/course';
import { correctToDnf, hasCorrections } from '@/domain/race/corrections';
import type { Runner } from '@/domain/race/types';
import { formatFinalTime } from '@/domain/results/runnerResult';
import { useSubmission } from '@/hooks/useSubmission';

import { REVERT_ACTION } from './RevertDialog';
import type { StepProps } from './step';

interface RunnerMenuSheetProps extends StepProps {
  onShareCard(runner: Runner): void;
}

export function RunnerMenuSheet({
  race,
  runner,
  updateRace,
  onStep,
  onShareCard,
  onClose,
}: RunnerMenuSheetProps): ReactNode {
  const { errorMessage, submitAction } = useSubmission(onClose);
  const { id, athleteId, splits } = runner;
  const isTyped = athleteId === null;

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet
      title={runner.displayName}
      subtitle={`${race.eventName} · ${formatFinalTime(runner.finishMs)}`}
      errorMessage={errorMessage}
      onClose={onClose}
    >
      <Menu
        actions={[
          {
            label: 'Share runner’s card',
            icon: 'image',
            onPress: () => closeAndRun(() => onShareCard(runner)),
          },
          runner.clips.length > 0 && {
            label: 'Export runner’s video',
            icon: 'videocam',
            onPress: () => closeAndRun(() => router.navigate(`/video/${race.id}?runnerId=${id}`)),
          },
          !isTyped && {
            label: 'Records and races',
            icon: 'trophy',
            onPress: () => closeAndRun(() => router.navigate(`/athlete/${athleteId}`)),
          },
          isTyped && {
            label: 'Rename runner',
            icon: 'text',
            onPress: () => onStep({ name: 'rename' }),
          },
          isTyped && {
            label: 'Link to an athlete',
            icon: 'link',
            onPress: () => onStep({ name: 'linkAthlete' }),
          },
        ]}
      />
      <Section title="Correct the result">
        <Menu
          actions={[
            splits.length < getSplitLimit(race) && {
              label: 'Insert a missed split',
              icon: 'add-circle',
              onPress: () => onStep({ name: 'insertSplit' }),
            },
            splits.length > 0 && {
              label: 'Edit, move or delete a split',
              icon: 'create',
              onPress: () => onStep({ name: 'splits' }),
            },
            {
              label: 'Enter official time',
              icon: 'ribbon',
              onPress: () => onStep({ name: 'officialTime' }),
            },
            runner.status === 'finished' && {
              label: 'Mark DNF',
              icon: 'close-circle',
              onPress: () => submitAction(() => updateRace((stored) => correctToDnf(stored, id))),
            },
            hasCorrections(race) && { ...REVERT_ACTION, onPress: () => onStep({ name: 'revert' }) },
          ]}
        />
      </Section>
    </Sheet>
  );
}
