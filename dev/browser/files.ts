import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

import { deviceShareSheet } from '@/services/device/shareSheet';
import type { FilePicker, ShareSheet, ViewCapture } from '@/services/files';

import type { FakeFileStorage } from '../fakes/fileStorage';

export function createObjectUrl(fileStorage: FakeFileStorage, uri: string): string {
  return URL.createObjectURL(new Blob([fileStorage.readFile(uri).content]));
}

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      deleteCopy() {},
    };
  },
};

/** Sharing a file downloads it. */
export function createBrowserShareSheet(fileStorage: FakeFileStorage): ShareSheet {
  return {
    ...deviceShareSheet,
    async shareFile(uri) {
      const link = document.createElement('a');
      link.href = createObjectUrl(fileStorage, uri);
      link.download = uri.slice(uri.lastIndexOf('/') + 1);
      link.click();
    },
  };
}

export function createBrowserViewCapture(fileStorage: FakeFileStorage): ViewCapture {
  return {
    async capturePng(view, { width, height }) {
      // html2canvas draws proportional digits, which would leave gaps at tabular positions.
      for (const element of (view as unknown as HTMLElement).querySelectorAll('div')) {
        element.style.fontVariant = 'normal';
      }
      const dataUri = await captureRef(view, { format: 'png', result: 'data-uri', width, height });
      return fileStorage.addTemporaryFile({ content: await (await fetch(dataUri)).blob() });
    },
  };
}
