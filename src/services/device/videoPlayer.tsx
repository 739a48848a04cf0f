import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SECOND_MS } from '@/domain/time/formatTime';

import type { PlayerControls, VideoPlayerProps } from '../video';

/** Half of the overlay clock's resolution, so that it shows every tenth. */
const TIME_UPDATE_SECONDS = 0.05;

function configurePlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = TIME_UPDATE_SECONDS;
}

function createControls(player: VideoPlayer): PlayerControls {
  return {
    startPlayback: () => player.play(),
    pausePlayback: () => player.pause(),
    seekTo(clipMs) {
      player.currentTime = clipMs / SECOND_MS;
    },
  };
}

export function DeviceVideoPlayer({
  ref,
  uri,
  onTimeChange,
  onPlayingChange,
  onError,
}: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(uri, configurePlayer);
  useImperativeHandle(ref, () => createControls(player), [player]);
  useEventListener(player, 'timeUpdate', ({ currentTime }) =>
    onTimeChange(currentTime * SECOND_MS),
  );
  useEventListener(player, 'playingChange', ({ isPlaying }) => onPlayingChange(isPlaying));
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());

  // Android's default surface view ignores the rounded corners of its parent.
  return (
    <VideoView
      player={player}
      nativeControls={false}
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
