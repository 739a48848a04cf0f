import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { revertCorrections } from '@/domain/race/corrections';
import { showWriteError, useUpdateRace } from '@/hooks/useTransaction';

export const REVERT_ACTION = { label: 'Revert to recorded times', icon: 'arrow-undo' } as const;

export function RevertDialog({ raceId, onClose }: { raceId: string; onClose(): void }): ReactNode {
  const updateRace = useUpdateRace(raceId);
  return (
    <ConfirmDialog
      title="Revert to recorded times?"
      message="Every runner in this race gets back the times that you tapped. Corrections and official times are removed."
      confirmLabel="Revert"
      onConfirm={() => updateRace(revertCorrections).catch(showWriteError)}
      onClose={onClose}
    />
  );
}
