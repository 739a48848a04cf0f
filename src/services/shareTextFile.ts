import type { Services } from './services';

/** Writes `text` to a file named `fileName` and opens the share sheet for it. */
export async function shareTextFile(
  { fileStorage, shareSheet }: Services,
  fileName: string,
  type: 'csv' | 'json',
  text: string,
): Promise<void> {
  const uri = fileStorage.prepareShareUri(fileName);
  fileStorage.writeText(uri, text);
  await shareSheet.shareFile(uri, type);
}
