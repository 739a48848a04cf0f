import type { View } from 'react-native';

import type { Size } from '@/domain/geometry';

export interface FileStorage {
  /** Returns the URI of `path`, which is relative to the document directory. */
  getDocumentUri(path: string): string;
  /** Empties the directory of files to share, and returns the URI of `fileName` in it. */
  prepareShareUri(fileName: string): string;
  writeText(uri: string, text: string): void;
  /** Creates missing directories, and replaces a file at `destinationUri`. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): void;
  /** Deletes `path` under the document directory. Does nothing when it does not exist. */
  deleteDocumentDirectory(path: string): void;
  getAvailableBytes(): number;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the picker's temporary copy. */
  deleteCopy(): void;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export type ShareFileType = 'png' | 'csv' | 'json' | 'mp4';

/** Each share resolves when the sheet closes, also by dismissal, and rejects if it cannot open. */
export interface ShareSheet {
  shareFile(uri: string, type: ShareFileType): Promise<void>;
  shareText(text: string, subject: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface ViewCapture {
  /** Draws `view` into a temporary PNG file of exactly `sizePx`, and resolves to its URI. */
  capturePng(view: View, sizePx: Size): Promise<string>;
}
