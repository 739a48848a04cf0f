import { render } from '@testing-library/react-native';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { createRef } from 'react';

import { DeviceVideoPlayer } from './videoPlayer';
import type { PlayerControls } from '../video';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

/** Mounts the wrapper on a player that emits expo-video's events, whose times are in seconds. */
function mountPlayer() {
  const listeners = new Map<string, (payload: object) => void>();
  const player = {
    currentTime: 0,
    addListener(eventName: string, listener: (payload: object) => void) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
  };
  jest.mocked(useVideoPlayer).mockReturnValue(player as unknown as VideoPlayer);
  const props = {
    ref: createRef<PlayerControls>(),
    onTimeChange: jest.fn(),
    onPlayingChange: jest.fn(),
    onError: jest.fn(),
  };
  render(<DeviceVideoPlayer uri="file:///clip.mov" {...props} />);
  const emitEvent = (eventName: string, payload: object) => listeners.get(eventName)?.(payload);
  return { ...props, player, emitEvent };
}

it('reports the time in ms', () => {
  const { emitEvent, onTimeChange } = mountPlayer();

  emitEvent('timeUpdate', { currentTime: 72.5 });

  expect(onTimeChange).toHaveBeenCalledWith(72_500);
});

it('seeks in seconds', () => {
  const { ref, player } = mountPlayer();

  ref.current?.seekTo(72_500);

  expect(player.currentTime).toBe(72.5);
});

it('reports that playback has stopped', () => {
  const { emitEvent, onPlayingChange } = mountPlayer();

  emitEvent('playingChange', { isPlaying: false });

  expect(onPlayingChange).toHaveBeenCalledWith(false);
});

it.each([
  ['error', 1],
  ['loading', 0],
])('calls onError for the status %s %i times', (status, expectedCount) => {
  const { emitEvent, onError } = mountPlayer();

  emitEvent('statusChange', { status });

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});
