import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { shiftClip, updateClip } from '@/domain/race/clips';
import { formatDifference } from '@/domain/time/formatTime';
import { showWriteError, useUpdateRace } from '@/hooks/useTransaction';

import type { ClipSelection } from './clipSelection';

const SYNC_STEP_MS = 100;

interface SyncControlProps {
  selection: ClipSelection;
  initialOffsetMs: number;
}

/** Moves the overlay's clock against the picture, and shows the change since the screen opened. */
export function SyncControl({ selection, initialOffsetMs }: SyncControlProps): ReactNode {
  const { race, runner, clip } = selection;
  const updateRace = useUpdateRace(race.id);
  const changeMs = clip.clipStartOffsetMs - initialOffsetMs;

  function adjustSync(shiftMs: number): void {
    updateRace((stored) =>
      updateClip(stored, runner.id, clip.id, (storedClip) => shiftClip(storedClip, shiftMs)),
    ).catch(showWriteError);
  }

  return (
    <RowGroup>
      <Row>
        <Text variant="strong" style={flexStyles.fill}>
          Clock sync
        </Text>
        <IconButton
          icon="remove"
          label="Set the clock back 0.1 s"
          color="accentText"
          onPress={() => adjustSync(-SYNC_STEP_MS)}
        />
        <Text variant="metric" size={22}>
          {changeMs < 0 ? '−' : '+'}
          {formatDifference(changeMs)}
        </Text>
        <IconButton
          icon="add"
          label="Set the clock ahead 0.1 s"
          color="accentText"
          onPress={() => adjustSync(SYNC_STEP_MS)}
        />
      </Row>
    </RowGroup>
  );
}
