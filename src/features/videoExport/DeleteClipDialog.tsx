import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { getClipDirectory, removeClip } from '@/domain/race/clips';
import { showWriteError, useUpdateRace } from '@/hooks/useTransaction';
import { useServices } from '@/services/services';

import type { ClipSelection } from './clipSelection';

interface DeleteClipDialogProps {
  selection: ClipSelection;
  onClose(): void;
}

export function DeleteClipDialog({ selection, onClose }: DeleteClipDialogProps): ReactNode {
  const { race, runner, clip } = selection;
  const { fileStorage } = useServices();
  const updateRace = useUpdateRace(race.id);

  async function deleteClip(): Promise<void> {
    await updateRace((stored) => removeClip(stored, runner.id, clip.id));
    fileStorage.deleteDocumentDirectory(getClipDirectory(race.id, clip.id));
  }

  return (
    <ConfirmDialog
      title="Delete this clip?"
      message="The times stay. The video can’t be brought back."
      confirmLabel="Delete"
      onConfirm={() => deleteClip().catch(showWriteError)}
      onClose={onClose}
    />
  );
}
