import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { getRaceVideoDirectory, listClips } from '@/domain/race/clips';
import type { Race } from '@/domain/race/types';
import { useRuntime } from '@/hooks/useRuntime';
import { useServices } from '@/services/services';
import { selectIsCameraOpen } from '@/stores/recordingStore';

interface LeaveRace {
  /** Handles Back: a running race goes on, and a ready race returns to Setup. */
  leaveRace(): void;
  discardDialog: ReactNode;
}

export function useLeaveRace(race: Race): LeaveRace {
  const { raceStore, recordingStore } = useRuntime();
  const { fileStorage } = useServices();
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  const [isConfirming, setIsConfirming] = useState(false);
  const { stopRecording } = recordingStore.getState();

  // The camera must stay mounted until it has finished its file, and the race can change meanwhile.
  async function returnToSetup(): Promise<void> {
    await stopRecording('discarded');
    if (raceStore.getState().race?.state !== 'ready') return;
    raceStore.getState().discardReadyRace();
    router.replace({ pathname: '/setup', params: { source: 'discarded', templateId } });
    fileStorage.deleteDocumentDirectory(getRaceVideoDirectory(race.id));
  }

  async function returnToTabs(): Promise<void> {
    await stopRecording('left-screen');
    if (raceStore.getState().race?.state === 'running') router.dismissTo('/');
  }

  function leaveRace(): void {
    const hasVideo = listClips(race).length > 0 || selectIsCameraOpen(recordingStore.getState());
    if (race.state !== 'ready') void returnToTabs();
    else if (hasVideo) setIsConfirming(true);
    else void returnToSetup();
  }

  const handleBackPress = useEffectEvent(leaveRace);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  const discardDialog = isConfirming && (
    <ConfirmDialog
      title="Go back to setup?"
      message="The race hasn’t started, so its video will be deleted."
      confirmLabel="Delete video"
      onConfirm={returnToSetup}
      onClose={() => setIsConfirming(false)}
    />
  );
  return { leaveRace, discardDialog };
}
