import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

import type { Speech } from '../feedback';
import { ignoreFailure } from '../ignoreFailure';

/** Both platforms queue natively. The default audio session obeys the iOS silent switch. */
async function queueSpeech(text: string, rate: number): Promise<void> {
  speak(text, { language: 'en', rate });
}

export const deviceSpeech: Speech = {
  // Android starts its engine on the first call of any kind.
  startEngine: () => ignoreFailure(getAvailableVoicesAsync()),
  speakText: (text, rate) => ignoreFailure(queueSpeech(text, rate)),
  stopSpeaking: () => ignoreFailure(stop()),
};
