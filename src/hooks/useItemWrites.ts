import { showToast } from '@/components/ui/Toast';
import { deleteItem, setArchived, type ItemKind } from '@/database/archiveRepository';
import { getRaceVideoDirectory } from '@/domain/race/clips';
import { useServices } from '@/services/services';

import { showWriteError, useTransaction } from './useTransaction';

/** A race, template or athlete. */
export interface StoredItem {
  kind: ItemKind;
  id: string;
  name: string;
}

interface ItemWrites {
  archiveItem(item: StoredItem): Promise<void>;
  restoreItem(item: StoredItem): Promise<void>;
  deleteItem(item: StoredItem): Promise<void>;
}

/** Each write confirms success in a toast, and rejects on failure. */
export function useItemWrites(): ItemWrites {
  const runTransaction = useTransaction();
  const { fileStorage } = useServices();

  async function restoreItem({ kind, id, name }: StoredItem): Promise<void> {
    await runTransaction((connection) => setArchived(connection, kind, id, false));
    showToast({ tone: 'success', message: `Restored ${name}` });
  }

  return {
    restoreItem,

    async archiveItem(item) {
      await runTransaction((connection) => setArchived(connection, item.kind, item.id, true));
      const undoAction = { label: 'Undo', onPress: () => restoreItem(item).catch(showWriteError) };
      showToast({ tone: 'success', message: `Archived ${item.name}`, actions: [undoAction] });
    },

    async deleteItem({ kind, id, name }) {
      await runTransaction((connection) => deleteItem(connection, kind, id));
      if (kind === 'race') {
        fileStorage.deleteDocumentDirectory(getRaceVideoDirectory(id));
      }
      showToast({ tone: 'success', message: `Deleted ${name}` });
    },
  };
}
