import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';

import { RunningClock } from '@/components/RunningClock';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TrackLanes } from '@/components/ui/TrackLanes';
import { MAX_RUNNERS } from '@/domain/race/types';
import { formatDate } from '@/domain/time/formatDate';
import { useRaceStore } from '@/hooks/useRuntime';
import { useServices } from '@/services/services';
import { selectActiveRace } from '@/stores/raceStore';
import { SPACING } from '@/themes/metrics';

/** Returns the wall clock at launch or at the latest return to the app, which may be days later. */
function useTodayEpochMs(): number {
  const { clock } = useServices();
  const [epochMs, setEpochMs] = useState(clock.getEpochMs);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setEpochMs(clock.getEpochMs()));
    return () => subscription.remove();
  }, [clock]);
  return epochMs;
}

function NewRaceContent(): ReactNode {
  return (
    <>
      <Text variant="label" color="accentText">
        {formatDate(useTodayEpochMs(), 'weekday')}
      </Text>
      <Text variant="title">On your marks</Text>
      <Text color="textSecondary">Time up to {MAX_RUNNERS} runners on one clock.</Text>
      <Button
        label="New race"
        icon="add"
        style={styles.button}
        onPress={() => router.navigate('/setup')}
      />
    </>
  );
}

function ActiveRaceContent({ eventName }: { eventName: string }): ReactNode {
  const isRunning = useRaceStore((state) => state.race?.state === 'running');
  return (
    <>
      <Text variant="label" color="accentText">
        Race in progress
      </Text>
      {isRunning ? <RunningClock role="timer" size={56} /> : <Text variant="title">Ready</Text>}
      <Text variant="rowTitle" color="textSecondary">
        {eventName}
      </Text>
      <Button
        label="Return to race"
        icon="stopwatch"
        style={styles.button}
        onPress={() => router.navigate('/live')}
      />
    </>
  );
}

export function HeroCard(): ReactNode {
  const activeEventName = useRaceStore((state) => selectActiveRace(state)?.eventName);
  return (
    <Card isAccented style={styles.card}>
      <TrackLanes width={100} />
      {activeEventName === undefined ? (
        <NewRaceContent />
      ) : (
        <ActiveRaceContent eventName={activeEventName} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20 },
  button: { marginTop: SPACING.xl },
});
