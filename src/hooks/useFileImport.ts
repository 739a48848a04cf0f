import { useEffect, useEffectEvent, useState } from 'react';

import { getUserMessage } from '@/domain/InputError';
import { useServices } from '@/services/services';

import { useExclusiveAction } from './useExclusiveAction';

export type ImportState<Content> =
  | { status: 'reading' }
  | { status: 'cancelled' }
  | { status: 'refused'; message: string }
  | { status: 'ready'; fileName: string; content: Content };

export interface FileReader<Content> {
  /** Throws an InputError for an oversized file, before any of it is read. */
  assertSize(sizeBytes: number): void;
  parseBytes(bytes: Uint8Array): Promise<Content>;
}

export interface FileImport<Content> {
  state: ImportState<Content>;
  pickFile(): void;
}

const UNREADABLE_MESSAGE =
  'This file couldn’t be read. Download it to your phone, then choose it again.';

/** Opens the document picker on mount, and parses the chosen file with `reader`. */
export function useFileImport<Content>(reader: FileReader<Content>): FileImport<Content> {
  const { filePicker } = useServices();
  const { busyName, runAction } = useExclusiveAction<'pick'>();
  const [state, setState] = useState<ImportState<Content>>({ status: 'reading' });

  async function readPickedFile(): Promise<ImportState<Content>> {
    const file = await filePicker.pickFile();
    if (file === null) return state.status === 'ready' ? state : { status: 'cancelled' };
    try {
      reader.assertSize(file.sizeBytes);
      return {
        status: 'ready',
        fileName: file.name,
        content: await reader.parseBytes(await file.readBytes()),
      };
    } finally {
      file.deleteCopy();
    }
  }

  function pickFile(): void {
    runAction(
      'pick',
      () => readPickedFile().then(setState),
      (error) =>
        setState({ status: 'refused', message: getUserMessage(error, UNREADABLE_MESSAGE) }),
    );
  }

  const pickInitialFile = useEffectEvent(pickFile);
  useEffect(() => pickInitialFile(), []);

  return { state: busyName ? { status: 'reading' } : state, pickFile };
}
