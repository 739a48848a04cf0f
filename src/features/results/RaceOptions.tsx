import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { NameSheet } from '@/components/NameSheet';
import { IconButton } from '@/components/ui/Button';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useItemActions } from '@/components/useItemActions';
import { hasCorrections } from '@/domain/race/corrections';
import type { Race } from '@/domain/race/types';
import { useUpdateRace } from '@/hooks/useTransaction';

import { REVERT_ACTION, RevertDialog } from './corrections/RevertDialog';

export function openRaceAgain(race: Race): void {
  router.replace({ pathname: '/setup', params: { raceId: race.id } });
}

export function RaceOptions({ race }: { race: Race }): ReactNode {
  const updateRace = useUpdateRace(race.id);
  const { getItemActions, deleteDialog } = useItemActions(router.back);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'revert' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Race options"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={race.eventName}
          actions={[
            { label: 'Race again', icon: 'repeat', onPress: () => openRaceAgain(race) },
            { label: 'Rename event', icon: 'create', onPress: () => setOpenSheet('rename') },
            hasCorrections(race) && { ...REVERT_ACTION, onPress: () => setOpenSheet('revert') },
            ...getItemActions({ kind: 'race', id: race.id, name: race.eventName }),
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <NameSheet
          title="Rename event"
          fieldLabel="Event name"
          initialName={race.eventName}
          action={{
            label: 'Save',
            onSubmit: (eventName) => updateRace((stored) => ({ ...stored, eventName })),
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'revert' && <RevertDialog raceId={race.id} onClose={closeSheet} />}
      {deleteDialog}
    </>
  );
}
