import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useRaceStore } from '@/hooks/useRuntime';

/** Stays for as long as writes fail, because closing the app would then lose the race. */
export function UnsavedRaceWarning(): ReactNode {
  const isSaveFailing = useRaceStore((state) => state.isSaveFailing);
  if (!isSaveFailing) return null;

  return (
    <RowGroup>
      <ListRow
        title="Not saved yet"
        titleColor="danger"
        subtitle="Keep the app open and free up storage. Share text gives you a copy now."
        leading={<Icon name="alert-circle" color="danger" />}
      />
    </RowGroup>
  );
}
