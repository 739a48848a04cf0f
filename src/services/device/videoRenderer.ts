import { loadVideoModule } from './videoModule';
import { ignoreFailure } from '../ignoreFailure';
import type { VideoRenderer } from '../video';

const POLL_INTERVAL_MS = 200;

export const deviceVideoRenderer: VideoRenderer = {
  readVideoInfo: async (uri) => loadVideoModule().readVideoInfo(uri),

  async renderVideo({ sourceUri, outputUri, layers }, onProgress, signal) {
    const nativeModule = loadVideoModule();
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
