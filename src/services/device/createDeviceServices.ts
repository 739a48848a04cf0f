import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Appearance } from 'react-native';

import { deviceAudioSession } from './audioSession';
import { deviceCamera } from './camera';
import { deviceClock } from './clock';
import { openDeviceConnection } from './connection';
import { deviceFilePicker } from './filePicker';
import { deviceFileStorage } from './fileStorage';
import { deviceHaptics } from './haptics';
import { deviceShareSheet } from './shareSheet';
import { deviceSpeech } from './speech';
import { deviceTouchSurface } from './touchSurface';
import { DeviceVideoPlayer } from './videoPlayer';
import { deviceVideoRenderer } from './videoRenderer';
import { deviceViewCapture } from './viewCapture';
import type { Services } from '../services';

export function createDeviceServices(): Services {
  return {
    audioSession: deviceAudioSession,
    camera: deviceCamera,
    clock: deviceClock,
    filePicker: deviceFilePicker,
    fileStorage: deviceFileStorage,
    haptics: deviceHaptics,
    shareSheet: deviceShareSheet,
    speech: deviceSpeech,
    touchSurface: deviceTouchSurface,
    VideoPlayer: DeviceVideoPlayer,
    videoRenderer: deviceVideoRenderer,
    viewCapture: deviceViewCapture,
    createId: randomUUID,
    openConnection: openDeviceConnection,
    openSystemSettings: openSettings,
    setColorScheme: Appearance.setColorScheme,
  };
}
