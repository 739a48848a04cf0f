import { hideToast, showToast, type ToastAction } from '@/components/ui/Toast';
import { getFirstName } from '@/domain/names';
import { getRunner } from '@/domain/race/race';
import { getLastTap, type Tap } from '@/domain/race/taps';
import type { Race, Runner } from '@/domain/race/types';
import { truncateText } from '@/domain/text';
import { formatTime } from '@/domain/time/formatTime';
import { createAnnouncement } from '@/domain/voice/announcement';
import { useRuntime } from '@/hooks/useRuntime';
import { useServices } from '@/services/services';

/** Each `monotonicMs` is the time at which the finger touched the screen. */
export interface RunnerActions {
  recordSplit(monotonicMs: number): void;
  recordFinish(monotonicMs: number): void;
  /** Returns a function that takes the undo back. */
  undoLastTap(monotonicMs: number): () => void;
}

const MAX_TOAST_NAME_LENGTH = 16;

function describeUndo(runner: Runner, tap: Tap | null): string {
  const name = truncateText(getFirstName(runner.displayName), MAX_TOAST_NAME_LENGTH);
  if (tap === null) return `Nothing to undo for ${name}`;
  const tapNames = { split: `split ${runner.splits.length}`, finish: 'finish', dnf: 'DNF' };
  return `Removed ${name}’s ${tapNames[tap.kind]} at ${formatTime(tap.elapsedMs)}`;
}

export function useRunnerActions(runnerId: string): RunnerActions {
  const { raceStore, settingsStore } = useRuntime();
  const { haptics, speech } = useServices();
  const { getElapsedMs, recordTap, undoLastTap, restoreTap } = raceStore.getState();

  /** Reads the store, because several touches can arrive before the next render. */
  function getCurrentRace(): Race {
    const { race } = raceStore.getState();
    if (race === null) throw new Error(`runnerId ${runnerId} has no open race`);
    return race;
  }

  function recordWithFeedback(kind: 'split' | 'finish', elapsedMs: number): void {
    if (!recordTap(runnerId, { kind, elapsedMs })) return;
    const race = getCurrentRace();
    const runner = getRunner(race, runnerId);
    haptics.playPattern(runner.status === 'finished' ? 'finish' : 'split');
    if (race.voiceOn) {
      speech.speakText(
        createAnnouncement(race, runner),
        settingsStore.getState().settings.speechRate,
      );
    }
  }

  function undoWithToast(monotonicMs: number): () => void {
    const race = getCurrentRace();
    const runner = getRunner(race, runnerId);
    const removedTap = getLastTap(runner);
    const heldElapsedMs = getElapsedMs(monotonicMs);

    function revertUndo(): void {
      hideToast();
      if (removedTap) restoreTap(runnerId, removedTap);
    }

    function recordHoldAsSplit(): void {
      revertUndo();
      recordWithFeedback('split', heldElapsedMs);
    }

    const actions: ToastAction[] = [];
    if (removedTap) actions.push({ label: 'Restore', onPress: revertUndo });
    if (race.coachMode && runner.status === 'running') {
      actions.push({ label: 'Record as split', onPress: recordHoldAsSplit });
    }

    undoLastTap(runnerId);
    haptics.playPattern('undo');
    showToast({ message: describeUndo(runner, removedTap), actions });
    return revertUndo;
  }

  return {
    recordSplit: (monotonicMs) => recordWithFeedback('split', getElapsedMs(monotonicMs)),
    recordFinish: (monotonicMs) => recordWithFeedback('finish', getElapsedMs(monotonicMs)),
    undoLastTap: undoWithToast,
  };
}
