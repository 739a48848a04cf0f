import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { CardRow } from '@/components/ui/ListRow';
import { hasCorrections } from '@/domain/race/corrections';
import { isResumable } from '@/domain/race/lifecycle';
import type { Race } from '@/domain/race/types';
import { SECOND_MS } from '@/domain/time/formatTime';
import { useLatestRace } from '@/hooks/queries';
import { useRaceStore } from '@/hooks/useRuntime';
import { useServices } from '@/services/services';
import { selectActiveRace } from '@/stores/raceStore';

/** Polls the wall clock, because a single long timer would stop while the device sleeps. */
function useIsResumable(race: Race): boolean {
  const { clock } = useServices();
  const [isWithinWindow, setIsWithinWindow] = useState(() => isResumable(race, clock.getEpochMs()));
  useEffect(() => {
    if (!isWithinWindow) return;
    const timer = setInterval(
      () => setIsWithinWindow(isResumable(race, clock.getEpochMs())),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [isWithinWindow, race, clock]);

  // A race whose write failed is the latest one although only the store has it.
  const raceIdInMemory = useRaceStore((state) => state.race?.id);
  const latestStoredId = useLatestRace().data?.id;
  const isLatestRace = race.id === raceIdInMemory || race.id === latestStoredId;
  const hasActiveRace = useRaceStore((state) => selectActiveRace(state) !== null);
  return isWithinWindow && isLatestRace && !hasActiveRace;
}

export function ResumeRaceRow({ race }: { race: Race }): ReactNode {
  const resumeRace = useRaceStore((state) => state.resumeRace);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!useIsResumable(race)) return null;

  function returnToRace(): void {
    resumeRace(race);
    router.replace('/live');
  }

  return (
    <>
      <CardRow
        title="Resume race"
        subtitle={`Ended too soon? Take back the ${race.state === 'stopped' ? 'stop' : 'last tap'}.`}
        leading={<Icon name="arrow-undo" color="accentText" />}
        trailing={null}
        onPress={hasCorrections(race) ? () => setIsConfirming(true) : returnToRace}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Resume without your corrections?"
          message="The race goes on from the times that you tapped."
          confirmLabel="Resume"
          onConfirm={returnToRace}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
