import { useEffect, useImperativeHandle } from 'react';

import type { Backup } from '@/domain/backup/backup';
import { deviceTouchSurface } from '@/services/device/touchSurface';
import type { PickedFile } from '@/services/files';
import type { VideoPlayerProps } from '@/services/video';
import { createFakeFileStorage } from '@dev/fakes/fileStorage';
import { createFakeVideoRenderer } from '@dev/fakes/videoRenderer';

import { createFakeCamera } from './fakeCamera';
import { createFakeClock } from './fakeClock';
import { measureFakeView } from './fakeLayout';
import { createTestDatabase } from './testDatabase';

function createFakePlayer() {
  const player = { seekTo: jest.fn(), reportError() {}, VideoPlayer };

  function VideoPlayer({ ref, onPlayingChange, onError }: VideoPlayerProps) {
    useImperativeHandle(ref, () => ({
      startPlayback: () => onPlayingChange(true),
      pausePlayback: () => onPlayingChange(false),
      seekTo: player.seekTo,
    }));
    useEffect(() => {
      Object.assign(player, { reportError: onError });
    });
    return null;
  }
  return player;
}

/** Every service of a phone, with handles to control and inspect them. It outlives a relaunch. */
export async function createFakeDevice(data: Partial<Backup> = {}) {
  const testDatabase = await createTestDatabase(data);
  const clock = createFakeClock();
  const fileStorage = createFakeFileStorage();
  const player = createFakePlayer();
  let idCount = 0;

  return {
    ...testDatabase,
    clock,
    fileStorage,
    player,
    audioSession: { allowHapticsWhileRecording: jest.fn(), restoreSilentSwitch: jest.fn() },
    camera: createFakeCamera(fileStorage, clock),
    filePicker: { pickFile: jest.fn(async (): Promise<PickedFile | null> => null) },
    haptics: { playPattern: jest.fn() },
    shareSheet: { shareFile: jest.fn(), shareText: jest.fn(), copyText: jest.fn() },
    speech: { startEngine: jest.fn(), speakText: jest.fn(), stopSpeaking: jest.fn() },
    touchSurface: { ...deviceTouchSurface, measureView: measureFakeView },
    VideoPlayer: player.VideoPlayer,
    videoRenderer: createFakeVideoRenderer(fileStorage),
    viewCapture: {
      capturePng: jest.fn(async () => fileStorage.addTemporaryFile({ content: 'png' })),
    },
    createId: () => `id-${(idCount += 1)}`,
    openConnection: async () => testDatabase.connection,
    openSystemSettings: jest.fn(async () => {}),
    setColorScheme: jest.fn(),
  };
}

export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;

export function createPickedFile(content: string, overrides: Partial<PickedFile> = {}): PickedFile {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name: 'picked.csv',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    deleteCopy: jest.fn(),
    ...overrides,
  };
}

/** Returns the name and the text of the file that was last given to the share sheet. */
export function getSharedFile({ shareSheet, fileStorage }: FakeDevice) {
  const [uri] = shareSheet.shareFile.mock.lastCall;
  return { name: uri.split('/').at(-1), text: String(fileStorage.readFile(uri).content) };
}
