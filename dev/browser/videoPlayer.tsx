import { useMemo, type ReactNode } from 'react';

import { DeviceVideoPlayer } from '@/services/device/videoPlayer';
import type { VideoPlayer, VideoPlayerProps } from '@/services/video';

import { createObjectUrl } from './files';
import type { FakeFileStorage } from '../fakes/fileStorage';

/** The device's player, given a URL for the file in memory. */
export function createBrowserVideoPlayer(fileStorage: FakeFileStorage): VideoPlayer {
  return function BrowserVideoPlayer({ uri, ...props }: VideoPlayerProps): ReactNode {
    const objectUrl = useMemo(() => createObjectUrl(fileStorage, uri), [uri]);
    return <DeviceVideoPlayer uri={objectUrl} {...props} />;
  };
}
