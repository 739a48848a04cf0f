import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { flexStyles, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getFirstName } from '@/domain/names';
import type { Race } from '@/domain/race/types';
import { formatWholeSeconds } from '@/domain/time/formatTime';
import { useRecordingStore } from '@/hooks/useRuntime';
import { THEMES } from '@/themes/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/themes/metrics';
import { ThemeContext } from '@/themes/ThemeContext';

import { useZoom } from './useZoom';
import { Viewfinder } from './Viewfinder';

const DURATION_REFRESH_MS = 250;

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
      <View style={styles.frame}>
        <Viewfinder zoom={zoom.value} />
        <Row style={[styles.pill, styles.statusPill]}>
          <Icon name="ellipse" size={10} color="danger" />
          <RecordingStatus race={race} />
        </Row>
        <Row justify="space-between">
          <Touchable
            label={`Zoom: ${zoom.name}`}
            style={styles.pill}
            onPress={zoom.selectNextLevel}
          >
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

// Controls over the picture are dark in both themes.
const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'space-between',
    marginBottom: 6,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: THEMES.dark.colors.surface,
  },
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
