import { useState, type ReactNode } from 'react';

import { useItemWrites, type StoredItem } from '@/hooks/useItemWrites';
import { showWriteError } from '@/hooks/useTransaction';

import { ConfirmDialog } from './ui/ConfirmDialog';
import type { MenuAction } from './ui/Menu';

const DELETE_EFFECTS: Record<StoredItem['kind'], string> = {
  race: 'Its splits and videos are deleted too.',
  template: 'Races that you timed with it stay in History.',
  athlete: 'Past results keep the name, and templates lose the athlete.',
};

interface ItemActions {
  /** Returns the Archive and Delete actions of `item`. */
  getItemActions(item: StoredItem): MenuAction[];
  requestDeletion(item: StoredItem): void;
  /** Asks before a deletion. The caller renders it. */
  deleteDialog: ReactNode;
}

/** `onRemoved` is called after an item has been archived or deleted. */
export function useItemActions(onRemoved?: () => void): ItemActions {
  const { archiveItem, deleteItem } = useItemWrites();
  const [itemToDelete, setItemToDelete] = useState<StoredItem | null>(null);

  return {
    getItemActions: (item) => [
      {
        label: 'Archive',
        icon: 'archive',
        onPress: () => archiveItem(item).then(onRemoved, showWriteError),
      },
      { label: 'Delete', icon: 'trash', isDestructive: true, onPress: () => setItemToDelete(item) },
    ],
    requestDeletion: setItemToDelete,
    deleteDialog: itemToDelete && (
      <ConfirmDialog
        title={`Delete ${itemToDelete.name}?`}
        message={`${DELETE_EFFECTS[itemToDelete.kind]} This can’t be undone.`}
        confirmLabel={`Delete ${itemToDelete.kind}`}
        onConfirm={() => deleteItem(itemToDelete).then(onRemoved, showWriteError)}
        onClose={() => setItemToDelete(null)}
      />
    ),
  };
}
