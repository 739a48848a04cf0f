import { requireNativeModule } from 'expo';

import type { RenderRequest, VideoInfo } from '../video';

/** The functions of `modules/video-renderer`. The last two exist on iOS only. */
interface NativeVideoRenderer {
  readVideoInfo(uri: string): Promise<VideoInfo>;
  renderVideo(sourceUri: string, outputUri: string, layers: RenderRequest['layers']): Promise<void>;
  getProgress(): Promise<number>;
  cancelRender(): Promise<void>;
  allowHapticsWhileRecording(): Promise<void>;
  restoreSilentSwitch(): Promise<void>;
}

/** Called on each use, so that a fault in the module cannot affect the app's start or timing. */
export function loadVideoModule(): NativeVideoRenderer {
  return requireNativeModule<NativeVideoRenderer>('VideoRenderer');
}
