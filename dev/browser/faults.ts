import type { ConnectionFaults } from '../fakes/faultyConnection';

export interface PreviewFaults extends ConnectionFaults {
  isDatabaseNewer: boolean;
  isStorageFull: boolean;
}

declare global {
  interface Window {
    /** Lets a browser test change the faults while the app runs. */
    previewFaults?: PreviewFaults;
  }
}

/** Returns the faults that the query parameter `fault` selects, and sets `window.previewFaults`. */
export function installPreviewFaults(fault: string | null): PreviewFaults {
  window.previewFaults = {
    areWritesFailing: fault === 'write-failed',
    areReadsFailing: fault === 'database-unreadable',
    isDatabaseNewer: fault === 'database-newer',
    isStorageFull: fault === 'low-storage',
  };
  return window.previewFaults;
}
