import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TileButton } from '@/components/ui/TileButton';
import { Touchable } from '@/components/ui/Touchable';
import { useRecordingStore } from '@/hooks/useRuntime';
import { THEMES } from '@/themes/colors';
import { RADIUS } from '@/themes/metrics';

import { useZoom } from './useZoom';
import { Viewfinder } from './Viewfinder';
import { HEADER_TILE_SIZE } from '../liveLayout';

/** The viewfinder in the header, for three or more runners. A tap on it changes the zoom. */
export function CameraThumbnail(): ReactNode {
  const zoom = useZoom();
  const { status, stopRecording } = useRecordingStore((state) => state);
  return (
    <>
      <Touchable
        label={`Zoom: ${zoom.name}`}
        style={[styles.frame, HEADER_TILE_SIZE]}
        onPress={zoom.selectNextLevel}
      >
        <Viewfinder zoom={zoom.value} />
        <Text variant="badge" size={10} color="onAccent" align="center" style={styles.caption}>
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

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'flex-end',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: THEMES.dark.colors.surface,
  },
  caption: { backgroundColor: THEMES.dark.colors.mediaFill },
});
