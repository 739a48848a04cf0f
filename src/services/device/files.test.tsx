import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceFilePicker } from './filePicker';
import { deviceFileStorage } from './fileStorage';
import { deviceShareSheet } from './shareSheet';
import { deviceViewCapture } from './viewCapture';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const isIos = Platform.OS === 'ios';

function createCacheFile(name: string, text: string) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file.uri;
}

describe('file storage', () => {
  it('removes the previous shared file', () => {
    const firstUri = deviceFileStorage.prepareShareUri('first.csv');
    deviceFileStorage.writeText(firstUri, 'a');

    deviceFileStorage.prepareShareUri('second.csv');

    expect(new File(firstUri).exists).toBe(false);
  });

  it('moves a file into new directories under documents', async () => {
    await deviceFileStorage.moveFile(
      createCacheFile('take.mov', 'video'),
      deviceFileStorage.getDocumentUri('videos/r/c/clip.mov'),
    );

    expect(await new File(Paths.document, 'videos', 'r', 'c', 'clip.mov').text()).toBe('video');
  });

  it('deletes a missing directory without an error', () => {
    expect(() => deviceFileStorage.deleteDocumentDirectory('videos/none')).not.toThrow();
  });
});

describe('file picker', () => {
  function pickCacheFile() {
    const uri = createCacheFile('copy', 'name');
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri, name: 'roster.csv', lastModified: 0 }],
    });
    return deviceFilePicker.pickFile();
  }

  it('returns null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFilePicker.pickFile()).toBeNull();
  });

  it('measures the copy when the provider reports no size', async () => {
    expect(await pickCacheFile()).toMatchObject({ name: 'roster.csv', sizeBytes: 4 });
  });

  it('deletes its copy', async () => {
    (await pickCacheFile())?.deleteCopy();

    expect(new File(Paths.cache, 'copy').exists).toBe(false);
  });
});

describe('share sheet', () => {
  it('gives a file its type for both platforms', async () => {
    await deviceShareSheet.shareFile('file:///race.mp4', 'mp4');

    expect(shareAsync).toHaveBeenCalledWith('file:///race.mp4', {
      mimeType: 'video/mp4',
      UTI: 'public.mpeg-4',
    });
  });

  it('treats a dismissal as success', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

    await expect(deviceShareSheet.shareText('Results', 'Subject')).resolves.toBeUndefined();
  });
});

describe('view capture', () => {
  const view = {} as View;
  beforeEach(() =>
    jest.mocked(captureRef).mockResolvedValue(isIos ? '/tmp/card.png' : 'file:///tmp/card.png'),
  );

  it.each([2, 3])('asks for 1080 × 1350 pixels at a pixel ratio of %i', async (pixelRatio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    const expected = isIos
      ? { width: 1080 / pixelRatio, height: 1350 / pixelRatio }
      : { width: 1080, height: 1350 };

    await deviceViewCapture.capturePng(view, { width: 1080, height: 1350 });

    expect(captureRef).toHaveBeenLastCalledWith(view, expect.objectContaining(expected));
  });

  it('returns a file URI', async () => {
    expect(await deviceViewCapture.capturePng(view, { width: 1, height: 1 })).toBe(
      'file:///tmp/card.png',
    );
  });
});
