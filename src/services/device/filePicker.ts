import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../files';
import { deviceFileStorage } from './fileStorage';

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // Android reports several MIME types for CSV, so any file is offered and its content is judged.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
      deleteCopy: () => deviceFileStorage.deleteFile(asset.uri),
    };
  },
};
