import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { deviceAudioSession } from './audioSession';
import { deviceVideoRenderer } from './videoRenderer';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.useFakeTimers();

const REQUEST = { sourceUri: 'file:///clip.mov', outputUri: 'file:///export.mp4', layers: [] };

/** A native module whose render takes a second, and is rejected by `cancelRender`. */
function installNativeModule() {
  let rejectRender: (error: Error) => void;
  const nativeModule = {
    renderVideo: () =>
      new Promise((resolve, reject) => {
        rejectRender = reject;
        setTimeout(resolve, 1000);
      }),
    getProgress: async () => 0.4,
    cancelRender: async () => rejectRender(new Error('The export was cancelled')),
    restoreSilentSwitch: jest.fn(),
  };
  jest.mocked(requireNativeModule).mockReturnValue(nativeModule);
  return nativeModule;
}

it('does not load the native module on import', () => {
  expect(requireNativeModule).not.toHaveBeenCalled();
});

it('polls progress until the render ends', async () => {
  installNativeModule();
  const onProgress = jest.fn();

  await Promise.all([
    deviceVideoRenderer.renderVideo(REQUEST, onProgress, new AbortController().signal),
    jest.advanceTimersByTimeAsync(1000),
  ]);

  expect(onProgress).toHaveBeenCalledWith(0.4);
  expect(jest.getTimerCount()).toBe(0);
});

it('cancels the native export on abort', async () => {
  installNativeModule();
  const controller = new AbortController();
  const rendering = deviceVideoRenderer.renderVideo(REQUEST, jest.fn(), controller.signal);

  controller.abort();

  await Promise.all([
    expect(rendering).rejects.toThrow('The export was cancelled'),
    jest.advanceTimersByTimeAsync(200),
  ]);
});

it('changes the audio session on iOS only', () => {
  const { restoreSilentSwitch } = installNativeModule();

  deviceAudioSession.restoreSilentSwitch();

  expect(restoreSilentSwitch).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
