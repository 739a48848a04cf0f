import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../files';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFileStorage: FileStorage = {
  getDocumentUri: (path) => Paths.join(Paths.document, path),

  prepareShareUri(fileName) {
    const shareDirectory = new Directory(Paths.cache, 'share');
    deleteIfPresent(shareDirectory);
    shareDirectory.create();
    return new File(shareDirectory, fileName).uri;
  },

  writeText: (uri, text) => new File(uri).write(text),

  async moveFile(sourceUri, destinationUri) {
    const destination = new File(destinationUri);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination, { overwrite: true });
  },

  deleteFile: (uri) => deleteIfPresent(new File(uri)),
  deleteDocumentDirectory: (path) => deleteIfPresent(new Directory(Paths.document, path)),
  getAvailableBytes: () => Paths.availableDiskSpace,
};
