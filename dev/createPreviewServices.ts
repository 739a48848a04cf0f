import { randomUUID } from 'expo-crypto';

import { deviceClock } from '@/services/device/clock';
import { deviceSpeech } from '@/services/device/speech';
import type { Services } from '@/services/services';

import { createCanvasCamera } from './browser/canvasCamera';
import { openPreviewConnection } from './browser/connection';
import { installPreviewFaults } from './browser/faults';
import {
  browserFilePicker,
  createBrowserShareSheet,
  createBrowserViewCapture,
} from './browser/files';
import { pointerTouchSurface } from './browser/touchSurface';
import { createBrowserVideoPlayer } from './browser/videoPlayer';
import { createFakeFileStorage } from './fakes/fileStorage';
import { createFakeVideoRenderer } from './fakes/videoRenderer';

/** `seed` selects sample data and `fault` a failure. docs/development.md lists the values. */
export function createPreviewServices(parameters: URLSearchParams): Services {
  const fault = parameters.get('fault');
  const fileStorage = createFakeFileStorage();
  const videoRenderer = createFakeVideoRenderer(fileStorage);
  const faults = installPreviewFaults(fault);
  videoRenderer.isFailing = fault === 'render-failed';

  return {
    audioSession: { allowHapticsWhileRecording() {}, restoreSilentSwitch() {} },
    camera: createCanvasCamera(fileStorage, fault),
    clock: deviceClock,
    filePicker: browserFilePicker,
    fileStorage: {
      ...fileStorage,
      getAvailableBytes: () => (faults.isStorageFull ? 0 : fileStorage.availableBytes),
    },
    haptics: { playPattern() {} },
    shareSheet: createBrowserShareSheet(fileStorage),
    speech: deviceSpeech,
    touchSurface: pointerTouchSurface,
    VideoPlayer: createBrowserVideoPlayer(fileStorage),
    videoRenderer,
    viewCapture: createBrowserViewCapture(fileStorage),
    createId: randomUUID,
    openConnection: () => openPreviewConnection(parameters.get('seed'), faults),
    openSystemSettings: async () => window.alert('A phone opens its settings for Bell Lap here.'),
    setColorScheme: (scheme) => document.documentElement.style.setProperty('color-scheme', scheme),
  };
}
