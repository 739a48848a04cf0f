import type { FileStorage } from '@/services/files';
import type { VideoInfo } from '@/services/video';

export interface FakeFile {
  content: string | Blob;
  /** Present when the file is a playable video. */
  videoInfo?: VideoInfo;
}

export interface FakeFileStorage extends FileStorage {
  files: Map<string, FakeFile>;
  availableBytes: number;
  readFile(uri: string): FakeFile;
  /** Stores `file` outside the document directory, and returns its URI. */
  addTemporaryFile(file: FakeFile): string;
}

/** A file system in memory. */
export function createFakeFileStorage(): FakeFileStorage {
  const files = new Map<string, FakeFile>();
  let temporaryFileCount = 0;

  function deleteDirectory(directoryUri: string): void {
    for (const uri of files.keys()) {
      if (uri.startsWith(`${directoryUri}/`)) files.delete(uri);
    }
  }

  const storage: FakeFileStorage = {
    files,
    availableBytes: 8e9,
    getAvailableBytes: () => storage.availableBytes,
    getDocumentUri: (path) => `documents/${path}`,
    writeText: (uri, content) => files.set(uri, { content }),
    deleteFile: (uri) => files.delete(uri),
    deleteDocumentDirectory: (path) => deleteDirectory(storage.getDocumentUri(path)),

    readFile(uri) {
      const file = files.get(uri);
      if (!file) throw new Error(`No file exists at ${uri}`);
      return file;
    },

    addTemporaryFile(file) {
      temporaryFileCount += 1;
      const uri = `temporary/${temporaryFileCount}`;
      files.set(uri, file);
      return uri;
    },

    prepareShareUri(fileName) {
      deleteDirectory('share');
      return `share/${fileName}`;
    },

    async moveFile(sourceUri, destinationUri) {
      files.set(destinationUri, storage.readFile(sourceUri));
      files.delete(sourceUri);
    },
  };
  return storage;
}
