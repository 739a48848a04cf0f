import { Platform } from 'react-native';

import { loadVideoModule } from './videoModule';
import { ignoreFailure } from '../ignoreFailure';
import type { AudioSession } from '../video';

async function configureAudioSession(functionName: keyof AudioSession): Promise<void> {
  if (Platform.OS === 'ios') await loadVideoModule()[functionName]();
}

export const deviceAudioSession: AudioSession = {
  allowHapticsWhileRecording: () =>
    ignoreFailure(configureAudioSession('allowHapticsWhileRecording')),
  restoreSilentSwitch: () => ignoreFailure(configureAudioSession('restoreSilentSwitch')),
};
