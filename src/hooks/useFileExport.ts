import { useState } from 'react';

import { showToast } from '@/components/ui/Toast';
import { createFileName } from '@/domain/results/fileName';
import { useServices } from '@/services/services';
import { shareTextFile } from '@/services/shareTextFile';

import { useExclusiveAction } from './useExclusiveAction';

export interface FileExport {
  /** From 0 to 1 during an export, and otherwise null. */
  progress: number | null;
  exportFile(): void;
}

/** Progress moves in this many steps, so that a long export does not re-render for every batch. */
const PROGRESS_STEP_COUNT = 20;

/** Builds a large text file with progress, names it by `title` and today's date, and shares it. */
export function useFileExport(
  title: string,
  type: 'csv' | 'json',
  createText: (onProgress: (progress: number) => void) => Promise<string>,
): FileExport {
  const services = useServices();
  const { busyName, runAction } = useExclusiveAction<'export'>();
  const [progress, setProgress] = useState(0);

  async function createAndShareFile(): Promise<void> {
    setProgress(0);
    const text = await createText((exact) =>
      setProgress(Math.floor(exact * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT),
    );
    await shareTextFile(
      services,
      createFileName(title, services.clock.getEpochMs(), type),
      type,
      text,
    );
  }

  return {
    progress: busyName === null ? null : progress,
    exportFile: () => runAction('export', createAndShareFile, showExportError),
  };
}

export function showExportError(): void {
  showToast({
    tone: 'danger',
    message: 'Couldn’t share that. Check that your phone has free storage, then try again.',
  });
}
