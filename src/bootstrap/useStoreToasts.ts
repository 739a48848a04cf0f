import { useEffect } from 'react';
import { AppState } from 'react-native';

import { showToast, type ToastContent } from '@/components/ui/Toast';
import { useRecordingStore, useRuntime } from '@/hooks/useRuntime';
import { ignoreFailure } from '@/services/ignoreFailure';
import { useServices } from '@/services/services';
import type { RecordingNotice } from '@/stores/recordingStore';

const SAVE_FAILED: ToastContent = {
  tone: 'danger',
  message: 'Couldn’t save the race. Keep the app open: every tap is kept, and saving is retried.',
};
const SAVE_RECOVERED: ToastContent = { tone: 'success', message: 'The race is saved.' };

const RECORDING_TOASTS: Record<RecordingNotice, ToastContent> = {
  requested: { tone: 'success', message: 'Clip saved.' },
  discarded: { tone: 'success', message: 'Video deleted.' },
  recovered: { tone: 'success', message: 'The clip that was recording has been recovered.' },
  'camera-denied': { tone: 'warning', message: 'Allow camera access to record video.' },
  'microphone-denied': { tone: 'warning', message: 'Allow microphone access to record video.' },
  'no-storage': { tone: 'warning', message: 'There isn’t enough storage to record video.' },
  'low-storage': {
    tone: 'warning',
    message: 'Storage is almost full, so recording stopped. The clip is saved.',
  },
  background: {
    tone: 'warning',
    message: 'Recording stopped when you left the app. The clip is saved.',
  },
  'left-screen': {
    tone: 'warning',
    message: 'Recording stopped when you left the race. The clip is saved.',
  },
  interrupted: { tone: 'warning', message: 'Recording was interrupted. The clip is saved.' },
  'camera-failed': {
    tone: 'danger',
    message: 'The camera couldn’t start. Timing is not affected.',
  },
  'clip-lost': { tone: 'danger', message: 'The clip couldn’t be saved. Timing is not affected.' },
};

/** Runs `callback` now, or on the return from the background. Returns a function that cancels it. */
function runInForeground(callback: () => void): (() => void) | undefined {
  if (AppState.currentState !== 'background') {
    callback();
    return undefined;
  }
  const subscription = AppState.addEventListener('change', () => {
    subscription.remove();
    callback();
  });
  return () => subscription.remove();
}

/** Shows what the stores report, on whichever screen is open. */
export function useStoreToasts(): void {
  const { raceStore } = useRuntime();
  const { openSystemSettings } = useServices();
  const notice = useRecordingStore((state) => state.notice);

  useEffect(
    () =>
      raceStore.subscribe(({ isSaveFailing }, previous) => {
        if (isSaveFailing !== previous.isSaveFailing) {
          showToast(isSaveFailing ? SAVE_FAILED : SAVE_RECOVERED);
        }
      }),
    [raceStore],
  );

  useEffect(() => {
    if (notice === null) return;
    const isDenial = notice.kind === 'camera-denied' || notice.kind === 'microphone-denied';
    const settingsAction = {
      label: 'Open Settings',
      onPress: () => ignoreFailure(openSystemSettings()),
    };
    return runInForeground(() =>
      showToast({
        ...RECORDING_TOASTS[notice.kind],
        actions: isDenial ? [settingsAction] : undefined,
      }),
    );
  }, [notice, openSystemSettings]);
}
