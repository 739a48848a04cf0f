import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';

import { deviceHaptics } from './haptics';
import { deviceSpeech } from './speech';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  getAvailableVoicesAsync: jest.fn(async () => []),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

it('speaks English at the given rate, in the same call', () => {
  deviceSpeech.speakText('Maya', 1.15);

  expect(Speech.speak).toHaveBeenCalledWith('Maya', { language: 'en', rate: 1.15 });
});

it('hides a speech error from the tap', () => {
  jest.mocked(Speech.speak).mockImplementationOnce(() => {
    throw new Error('No speech engine');
  });

  expect(() => deviceSpeech.speakText('Maya', 1)).not.toThrow();
});

it('starts the speech engine by listing voices', () => {
  deviceSpeech.startEngine();

  expect(Speech.getAvailableVoicesAsync).toHaveBeenCalled();
});

it('plays a medium impact for a split', () => {
  deviceHaptics.playPattern('split');

  expect(Haptics.impactAsync).toHaveBeenCalledWith('medium');
});
