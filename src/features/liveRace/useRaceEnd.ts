import { router } from 'expo-router';
import { useEffect } from 'react';

import { hasEnded } from '@/domain/race/race';
import type { Race } from '@/domain/race/types';
import { useRecordingStore } from '@/hooks/useRuntime';

export const RECORDING_STOP_DELAY_MS = 5000;
/** Keeps the second half of a double tap on the last FINISH from pressing a button on Results. */
export const RESULTS_DELAY_MS = 400;

/** When the race ends, lets the camera run on, saves its clip, and opens Results. An undo cancels it. */
export function useRaceEnd(race: Race): void {
  const { status, stopRecording } = useRecordingStore((state) => state);
  const isEnded = hasEnded(race);

  useEffect(() => {
    if (!isEnded) return;
    const timer =
      status === 'closed'
        ? setTimeout(() => router.replace(`/results/${race.id}`), RESULTS_DELAY_MS)
        : setTimeout(
            () => stopRecording('requested'),
            status === 'recording' ? RECORDING_STOP_DELAY_MS : 0,
          );
    return () => clearTimeout(timer);
  }, [isEnded, status, race.id, stopRecording]);
}
