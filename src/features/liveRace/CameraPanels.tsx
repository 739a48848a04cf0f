import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { flexStyles, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TileButton } from '@/components/ui/TileButton';
import { Touchable } from '@/components/ui/Touchable';
import { getItem } from '@/domain/collections';
import type { Race } from '@/domain/race/types';
import { getFirstName } from '@/domain/text';
import { formatWholeSeconds } from '@/domain/time/formatTime';
import { useRecordingStore } from '@/hooks/useRuntime';
import { useServices } from '@/services/services';
import { THEMES } from '@/themes/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/themes/metrics';
import { ThemeContext } from '@/themes/ThemeContext';

import { HEADER_TILE_SIZE } from './liveLayout';

/** The magnification of a zoom value differs between cameras, so the levels have no numbers. */
const ZOOM_LEVELS = [
  { name: 'Wide', value: 0 },
  { name: 'Mid', value: 0.2 },
  { name: 'Close', value: 0.35 },
];
const DURATION_REFRESH_MS = 250;

function useZoom(): { name: string; value: number; selectNext(): void } {
  const [index, setIndex] = useState(0);
  return {
    ...getItem(ZOOM_LEVELS, index),
    selectNext: () => setIndex((index + 1) % ZOOM_LEVELS.length),
  };
}

function Viewfinder({ zoom }: { zoom: number }): ReactNode {
  const { camera, audioSession } = useServices();
  useEffect(() => audioSession.restoreSilentSwitch, [audioSession]);
  const { startRecording, reportCameraError } = useRecordingStore((state) => state);
  return (
    <View style={flexStyles.decoration}>
      <camera.Preview zoom={zoom} onReady={startRecording} onError={reportCameraError} />
    </View>
  );
}

function RecordingStatus({ race }: { race: Race }): ReactNode {
  const { status, runnerId, getRecordedMs } = useRecordingStore((state) => state);
  const [recordedMs, setRecordedMs] = useState(0);
  useEffect(() => {
    if (status !== 'recording') return;
    const timer = setInterval(() => setRecordedMs(getRecordedMs()), DURATION_REFRESH_MS);
    return () => clearInterval(timer);
  }, [status, getRecordedMs]);

  const name = getFirstName(race.runners.find(({ id }) => id === runnerId)?.displayName ?? '');
  const pendingText = status === 'saving' ? 'Saving clip…' : 'Starting camera…';
  return (
    <Text variant="strong" size={13} numberOfLines={1} style={flexStyles.shrink}>
      {status === 'recording' ? `${name} · ${formatWholeSeconds(recordedMs)}` : pendingText}
    </Text>
  );
}

/** The viewfinder between the header and the cards of one or two runners. */
export function LargeCamera({ race }: { race: Race }): ReactNode {
  const zoom = useZoom();
  const stopRecording = useRecordingStore((state) => state.stopRecording);
  return (
    <ThemeContext value={THEMES.dark}>
      <View style={[styles.frame, styles.largeFrame]}>
        <Viewfinder zoom={zoom.value} />
        <Row style={[styles.pill, styles.statusPill]}>
          <Icon name="ellipse" size={10} color="danger" />
          <RecordingStatus race={race} />
        </Row>
        <Row justify="space-between">
          <Touchable label={`Zoom: ${zoom.name}`} style={styles.pill} onPress={zoom.selectNext}>
            <Icon name="search" size={16} />
            <Text variant="strong">{zoom.name}</Text>
          </Touchable>
          <Touchable
            label="End clip"
            style={styles.pill}
            onPress={() => stopRecording('requested')}
          >
            <Icon name="square" size={14} color="danger" />
            <Text variant="strong">End clip</Text>
          </Touchable>
        </Row>
      </View>
    </ThemeContext>
  );
}

/** The viewfinder in the header, for three or more runners. A tap on it changes the zoom. */
export function CameraThumbnail(): ReactNode {
  const zoom = useZoom();
  const { status, stopRecording } = useRecordingStore((state) => state);
  return (
    <>
      <Touchable
        label={`Zoom: ${zoom.name}`}
        style={[styles.frame, styles.thumbnail, HEADER_TILE_SIZE]}
        onPress={zoom.selectNext}
      >
        <Viewfinder zoom={zoom.value} />
        <Text
          variant="badge"
          size={10}
          color="onAccent"
          align="center"
          style={styles.thumbnailCaption}
        >
          {zoom.name}
        </Text>
      </Touchable>
      <TileButton
        label="End clip"
        text="End"
        icon="videocam-off"
        variant="danger"
        isBusy={status !== 'recording'}
        style={HEADER_TILE_SIZE}
        onPress={() => stopRecording('requested')}
      />
    </>
  );
}

// Controls over the picture are dark in both themes.
const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: THEMES.dark.colors.surface },
  largeFrame: {
    flex: 1,
    justifyContent: 'space-between',
    marginBottom: 6,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  thumbnail: { justifyContent: 'flex-end', borderRadius: RADIUS.control },
  thumbnailCaption: { backgroundColor: THEMES.dark.colors.mediaFill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: THEMES.dark.colors.mediaFill,
  },
  statusPill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: 32,
    paddingHorizontal: SPACING.md,
  },
});
