import { useState, type ReactNode } from 'react';

import { TimeSheet } from '@/components/TimeSheet';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getSplitLimit } from '@/domain/course/course';
import {
  alignOtherRunners,
  correctToDnf,
  listUnalignedRunners,
  setOfficialTime,
} from '@/domain/race/corrections';
import { getRunner } from '@/domain/race/race';
import type { Race } from '@/domain/race/types';
import { formatCount } from '@/domain/text';
import { formatTime, SECOND_MS } from '@/domain/time/formatTime';
import { useSubmission } from '@/hooks/useSubmission';

import type { StepProps } from './step';

function describeStartError(shiftMs: number): string {
  return `START was ${(Math.abs(shiftMs) / SECOND_MS).toFixed(2)} s ${shiftMs > 0 ? 'late' : 'early'}`;
}

export function OfficialTimeSheet({
  race,
  runner,
  updateRace,
  onStep,
  onClose,
}: StepProps): ReactNode {
  const [isFinishUntimed, setIsFinishUntimed] = useState(false);
  const timedFinishMs = isFinishUntimed ? null : runner.finishMs;

  function describeEffect(officialMs: number): string {
    if (timedFinishMs === null) return `${formatTime(officialMs)} becomes the finish.`;
    if (officialMs === timedFinishMs) return 'That matches your time.';
    return `${describeStartError(officialMs - timedFinishMs)}. Only the first split changes.`;
  }

  async function saveOfficialTime(officialMs: number): Promise<void> {
    const applyOfficialTime = (stored: Race): Race =>
      setOfficialTime(
        isFinishUntimed ? correctToDnf(stored, runner.id) : stored,
        runner.id,
        officialMs,
      );
    await updateRace(applyOfficialTime);

    const corrected = applyOfficialTime(race);
    const { shiftMs } = getRunner(corrected, runner.id);
    const runnerCount = listUnalignedRunners(corrected, runner.id).length;
    if (shiftMs !== runner.shiftMs && runnerCount > 0) {
      onStep({ name: 'alignRunners', shiftMs, runnerCount });
    } else onClose();
  }

  return (
    <TimeSheet
      title="Enter official time"
      subtitle={
        runner.finishMs === null
          ? runner.displayName
          : `You timed ${runner.displayName} at ${formatTime(runner.finishMs)}.`
      }
      fieldLabel="Official time"
      submitLabel="Save"
      initialMs={null}
      describeEffect={describeEffect}
      onSubmit={saveOfficialTime}
      onClose={onClose}
    >
      {runner.finishMs !== null && runner.splits.length < getSplitLimit(race) && (
        <RowGroup>
          <SwitchRow
            label="I didn’t see the finish"
            description="Keep my last tap as a split."
            icon="eye-off"
            value={isFinishUntimed}
            onChange={setIsFinishUntimed}
          />
        </RowGroup>
      )}
    </TimeSheet>
  );
}

interface AlignRunnersSheetProps extends StepProps {
  shiftMs: number;
  runnerCount: number;
}

export function AlignRunnersSheet({
  runner,
  shiftMs,
  runnerCount,
  updateRace,
  onClose,
}: AlignRunnersSheetProps): ReactNode {
  const { isBusy, errorMessage, submitAction } = useSubmission(onClose);
  return (
    <Sheet
      title="Shift the others too?"
      subtitle={`${describeStartError(shiftMs)}. Runners without an official time were on the same clock.`}
      errorMessage={errorMessage}
      onClose={onClose}
    >
      <Button
        label={`Shift ${formatCount(runnerCount, 'runner')}`}
        isBusy={isBusy}
        onPress={() =>
          submitAction(() => updateRace((stored) => alignOtherRunners(stored, runner.id)))
        }
      />
      <Button label="Leave them" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
