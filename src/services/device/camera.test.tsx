import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';

import { deviceCamera } from './camera';

function mountRecorder() {
  const onReady = jest.fn();
  render(<deviceCamera.Preview zoom={0} onReady={onReady} onError={jest.fn()} />);
  screen.UNSAFE_getByType(CameraView).props.onCameraReady();
  return onReady.mock.lastCall[0];
}

it.each([
  [true, true, 'granted'],
  [false, true, 'camera-denied'],
  [true, false, 'microphone-denied'],
])('maps camera %s and microphone %s to %s', async (hasCamera, hasMicrophone, expected) => {
  jest
    .spyOn(Camera, 'requestCameraPermissionsAsync')
    .mockResolvedValue({ granted: hasCamera } as PermissionResponse);
  jest
    .spyOn(Camera, 'requestMicrophonePermissionsAsync')
    .mockResolvedValue({ granted: hasMicrophone } as PermissionResponse);

  expect(await deviceCamera.requestPermissions()).toBe(expected);
});

it('resolves a recording to its URI', async () => {
  jest.spyOn(CameraView.prototype, 'recordAsync').mockResolvedValue({ uri: 'file:///take.mov' });

  expect(await mountRecorder().recordClip()).toBe('file:///take.mov');
});

it('rejects a recording without a result', async () => {
  jest.spyOn(CameraView.prototype, 'recordAsync').mockResolvedValue(undefined);

  await expect(mountRecorder().recordClip()).rejects.toThrow('without a file');
});

describe('an orphaned file', () => {
  const file = new File(Paths.cache, 'Camera', 'take.mov');
  beforeAll(() => {
    new Directory(Paths.cache, 'Camera').create();
    file.write('video');
  });

  it('is found when it was written after the recording began', () => {
    expect(deviceCamera.findTemporaryRecording(Number(file.lastModified) - 1)).toBe(file.uri);
  });

  it('is ignored when it is older than the recording', () => {
    expect(deviceCamera.findTemporaryRecording(Number(file.lastModified) + 1)).toBeNull();
  });
});
