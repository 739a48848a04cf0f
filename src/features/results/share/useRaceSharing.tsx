import type { ReactNode } from 'react';

import { showToast } from '@/components/ui/Toast';
import { useArtworkCapture } from '@/components/useArtworkCapture';
import type { Race, Runner } from '@/domain/race/types';
import { createRaceFileName } from '@/domain/results/fileName';
import { createResultsCsv } from '@/domain/results/resultsCsv';
import { createMailSubject, createTextSummary } from '@/domain/results/textSummary';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { showExportError } from '@/hooks/useFileExport';
import { useSettings } from '@/hooks/useRuntime';
import { useServices } from '@/services/services';
import { shareTextFile } from '@/services/shareTextFile';

import { CARD_DESIGN_SIZE, CARD_SIZE_PX } from './cardMetrics';
import { ShareCard } from './ShareCard';

type ShareName = 'card' | 'text' | 'csv';

export interface RaceSharing {
  busyName: ShareName | null;
  /** Shares the whole race's card, or the card of `runner` alone. */
  shareCard(runner?: Runner): void;
  shareText(): void;
  exportCsv(): void;
  captureHost: ReactNode;
}

export function useRaceSharing(race: Race, recordRunnerIds: string[]): RaceSharing {
  const services = useServices();
  const { fileStorage, shareSheet } = services;
  const { paceUnit } = useSettings();
  const { capturePng, captureHost } = useArtworkCapture();
  const { busyName, runAction } = useExclusiveAction<ShareName>();

  async function shareCard(runner?: Runner): Promise<void> {
    const cardRace = runner ? { ...race, runners: [runner] } : race;
    const temporaryUri = await capturePng({
      content: <ShareCard race={cardRace} recordRunnerIds={recordRunnerIds} paceUnit={paceUnit} />,
      designSize: CARD_DESIGN_SIZE,
      sizePx: CARD_SIZE_PX,
    });
    const uri = fileStorage.prepareShareUri(createRaceFileName(race, 'png', runner));
    await fileStorage.moveFile(temporaryUri, uri);
    await shareSheet.shareFile(uri, 'png');
  }

  async function shareText(): Promise<void> {
    const text = createTextSummary(race);
    try {
      await shareSheet.shareText(text, createMailSubject(race));
    } catch {
      await shareSheet.copyText(text);
      showToast({
        tone: 'success',
        message: 'Sharing isn’t available, so the results were copied.',
      });
    }
  }

  async function exportCsv(): Promise<void> {
    await shareTextFile(services, createRaceFileName(race, 'csv'), 'csv', createResultsCsv(race));
  }

  return {
    busyName,
    captureHost,
    shareCard: (runner) => runAction('card', () => shareCard(runner), showExportError),
    shareText: () => runAction('text', shareText, showExportError),
    exportCsv: () => runAction('csv', exportCsv, showExportError),
  };
}
