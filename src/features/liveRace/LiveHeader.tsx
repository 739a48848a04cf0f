import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FixedClock, RunningClock } from '@/components/RunningClock';
import { IconButton } from '@/components/ui/Button';
import { flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { TileButton } from '@/components/ui/TileButton';
import { describeLapCount } from '@/domain/course/describeCourse';
import { getLatestEventMs } from '@/domain/race/lifecycle';
import { hasEnded } from '@/domain/race/race';
import type { Race } from '@/domain/race/types';
import { useRaceStore } from '@/hooks/useRuntime';
import { useServices } from '@/services/services';
import { MIN_TARGET_SIZE, RADIUS } from '@/themes/metrics';
import { createThemedStyles } from '@/themes/ThemeContext';

import { CameraThumbnail } from './camera/CameraThumbnail';
import { HEADER_HEIGHT, HEADER_TILE_SIZE, type LiveLayout } from './liveLayout';
import { TapButton } from './touch/TapButton';

const CLOCK_SIZE = 62;
const GAP = 6;

/** START, and then the clock in the same place, so that a second tap on START lands on nothing. */
function StartAndClock({ race, width }: { race: Race; width: number }): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const startRace = useRaceStore((state) => state.startRace);
  const isReady = race.state === 'ready';
  const clockProps = {
    role: 'timer',
    size: CLOCK_SIZE,
    maxWidth: width,
    allowFontScaling: false,
  } as const;

  function startClock(monotonicMs: number): void {
    if (startRace(monotonicMs)) haptics.playPattern('start');
  }

  return (
    <View style={styles.clockArea}>
      <TapButton
        label={isReady ? 'Start clock' : undefined}
        testID="start-target"
        isEnabled={isReady}
        style={[styles.startButton, isReady && styles.visibleStartButton]}
        onPress={startClock}
      >
        {isReady && (
          <Text variant="button" size={36} color="onAccent">
            START
          </Text>
        )}
      </TapButton>
      {race.state === 'running' && <RunningClock {...clockProps} style={styles.clock} />}
      {hasEnded(race) && (
        <FixedClock timeMs={getLatestEventMs(race)} {...clockProps} style={styles.clock} />
      )}
    </View>
  );
}

interface LiveHeaderProps {
  race: Race;
  width: number;
  camera: LiveLayout['camera'];
  onBack(): void;
  onRecord(): void;
  onStop(): void;
}

export function LiveHeader({
  race,
  width,
  camera,
  onBack,
  onRecord,
  onStop,
}: LiveHeaderProps): ReactNode {
  const styles = useStyles();
  const isSaveFailing = useRaceStore((state) => state.isSaveFailing);
  const tileCount = camera === 'thumbnail' ? 3 : 2;
  const clockWidth = width - MIN_TARGET_SIZE - tileCount * (HEADER_TILE_SIZE.width + GAP);
  const caption = `${race.eventName} · ${hasEnded(race) ? 'Race over' : describeLapCount(race)}`;

  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="strong"
        size={12}
        color={isSaveFailing ? 'danger' : 'textMuted'}
        numberOfLines={1}
        style={styles.caption}
      >
        {isSaveFailing ? 'Not saved yet. Keep the app open.' : caption}
      </Text>
      <Row style={styles.controls}>
        <View style={styles.backButton}>
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        </View>
        <View style={flexStyles.fill}>
          <StartAndClock race={race} width={clockWidth} />
        </View>
        {camera === 'thumbnail' ? (
          <CameraThumbnail />
        ) : (
          <TileButton
            label="Record video"
            text="Video"
            icon="videocam"
            disabled={camera === 'large' || hasEnded(race)}
            style={HEADER_TILE_SIZE}
            onPress={onRecord}
          />
        )}
        <TileButton
          label="Stop"
          icon="stop"
          disabled={race.state !== 'running'}
          style={HEADER_TILE_SIZE}
          onPress={onStop}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { height: HEADER_HEIGHT },
  caption: { height: 20, paddingTop: 2, paddingLeft: MIN_TARGET_SIZE - 2 },
  controls: { gap: GAP },
  backButton: { marginLeft: -4, marginRight: -GAP },
  clockArea: { height: HEADER_TILE_SIZE.height, justifyContent: 'center' },
  // The line box of the numerals is taller than the area, although the digits are not.
  clock: { marginVertical: -10 },
  startButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: RADIUS.control,
    opacity: 0,
  },
  visibleStartButton: { opacity: 1, backgroundColor: colors.accent },
}));
