import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { Size } from '@/domain/geometry';
import type { Layer } from '@/domain/overlay/layer';
import { formatWholeSeconds } from '@/domain/time/formatTime';
import { useServices } from '@/services/services';
import type { PlayerControls } from '@/services/video';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/themes/metrics';
import { createThemedStyles, useTheme } from '@/themes/ThemeContext';

import { OverlayPreview } from './OverlayPreview';

/** A player's last time update can come this long before the end. */
const END_TOLERANCE_MS = 150;

interface ClipPreviewProps {
  uri: string;
  frame: Size;
  durationMs: number;
  layers: Layer[];
  onError(): void;
}

/** Plays the clip under its overlay, as large as fits, above a scrubber. */
export function ClipPreview({
  uri,
  frame,
  durationMs,
  layers,
  onError,
}: ClipPreviewProps): ReactNode {
  const { VideoPlayer } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const playerRef = useRef<PlayerControls>(null);
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const [clipMs, setClipMs] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const scale = Math.min(area.width / frame.width, area.height / frame.height);

  function seekTo(timeMs: number): void {
    setClipMs(timeMs);
    playerRef.current?.seekTo(timeMs);
  }

  function startPlayback(): void {
    if (clipMs >= durationMs - END_TOLERANCE_MS) seekTo(0);
    playerRef.current?.startPlayback();
  }

  function pausePlayback(): void {
    playerRef.current?.pausePlayback();
  }

  return (
    <View style={styles.container}>
      <View
        style={[flexStyles.fill, flexStyles.center]}
        onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      >
        <View style={[styles.frame, { width: frame.width * scale, height: frame.height * scale }]}>
          <VideoPlayer
            ref={playerRef}
            uri={uri}
            onTimeChange={setClipMs}
            onPlayingChange={setIsPlaying}
            onError={onError}
          />
          <OverlayPreview layers={layers} clipMs={Math.min(clipMs, durationMs - 1)} scale={scale} />
        </View>
      </View>
      <Row gap="sm">
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          onPress={isPlaying ? pausePlayback : startPlayback}
        />
        <Slider
          // The slider passes its props straight to a native view, which ignores `aria-label`.
          accessibilityLabel="Position"
          value={clipMs}
          maximumValue={durationMs}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.textMuted}
          thumbTintColor={colors.accent}
          tapToSeek
          style={styles.slider}
          onSlidingStart={pausePlayback}
          onValueChange={seekTo}
        />
        <Text variant="metric" size={18} color="textSecondary">
          {formatWholeSeconds(clipMs)} / {formatWholeSeconds(durationMs)}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, gap: SPACING.xs, paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  frame: {
    position: 'absolute',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  slider: { flex: 1, height: MIN_TARGET_SIZE },
}));
