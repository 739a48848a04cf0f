import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { ignoreFailure } from '../ignoreFailure';
import type { AudioSession, RenderRequest, VideoInfo, VideoRenderer } from '../video';

/** The functions of `modules/video-renderer`. The last two exist on iOS only. */
interface NativeVideoRenderer {
  readVideoInfo(uri: string): Promise<VideoInfo>;
  renderVideo(sourceUri: string, outputUri: string, layers: RenderRequest['layers']): Promise<void>;
  getProgress(): Promise<number>;
  cancelRender(): Promise<void>;
  allowHapticsWhileRecording(): Promise<void>;
  restoreSilentSwitch(): Promise<void>;
}

const POLL_INTERVAL_MS = 200;

/** Called on each use, so that a fault in the module cannot affect the app's start or timing. */
function loadModule(): NativeVideoRenderer {
  return requireNativeModule<NativeVideoRenderer>('VideoRenderer');
}

export const deviceVideoRenderer: VideoRenderer = {
  readVideoInfo: async (uri) => loadModule().readVideoInfo(uri),

  async renderVideo({ sourceUri, outputUri, layers }, onProgress, signal) {
    const nativeModule = loadModule();
    // Cancelling on every poll also reaches an export that had not begun when `signal` aborted.
    const pollTimer = setInterval(() => {
      ignoreFailure(
        signal.aborted ? nativeModule.cancelRender() : nativeModule.getProgress().then(onProgress),
      );
    }, POLL_INTERVAL_MS);
    try {
      await nativeModule.renderVideo(sourceUri, outputUri, layers);
    } finally {
      clearInterval(pollTimer);
    }
    if (signal.aborted) throw new Error(`Rendering of ${outputUri} was cancelled`);
  },
};

async function configureAudioSession(functionName: keyof AudioSession): Promise<void> {
  if (Platform.OS === 'ios') await loadModule()[functionName]();
}

export const deviceAudioSession: AudioSession = {
  allowHapticsWhileRecording: () =>
    ignoreFailure(configureAudioSession('allowHapticsWhileRecording')),
  restoreSilentSwitch: () => ignoreFailure(configureAudioSession('restoreSilentSwitch')),
};
