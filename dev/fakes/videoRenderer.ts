import type { RenderRequest, VideoRenderer } from '@/services/video';

import type { FakeFileStorage } from './fileStorage';

export interface FakeVideoRenderer extends VideoRenderer {
  /** Makes a render fail halfway. */
  isFailing: boolean;
  lastRequest: RenderRequest | null;
}

export const FAKE_RENDER_MS = 2000;
const STEP_COUNT = 20;

/** Writes the request as a stub file in place of a video, reports progress and honors Cancel. */
export function createFakeVideoRenderer(fileStorage: FakeFileStorage): FakeVideoRenderer {
  const renderer: FakeVideoRenderer = {
    isFailing: false,
    lastRequest: null,

    async readVideoInfo(uri) {
      const { videoInfo } = fileStorage.readFile(uri);
      if (!videoInfo) throw new Error(`${uri} is not a playable video`);
      return videoInfo;
    },

    async renderVideo(request, onProgress, signal) {
      renderer.lastRequest = request;
      fileStorage.writeText(request.outputUri, JSON.stringify(request));
      for (let step = 1; step <= STEP_COUNT; step += 1) {
        await new Promise((resolve) => setTimeout(resolve, FAKE_RENDER_MS / STEP_COUNT));
        if (signal.aborted) throw new Error(`Rendering of ${request.outputUri} was cancelled`);
        if (renderer.isFailing && step > STEP_COUNT / 2) throw new Error('The encoder failed');
        onProgress(step / STEP_COUNT);
      }
    },
  };
  return renderer;
}
