import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { flexStyles, Row } from '@/components/ui/Flex';
import { ScreenFooter } from '@/components/ui/Screen';
import { TileButton } from '@/components/ui/TileButton';
import { listClips } from '@/domain/race/clips';
import type { Race } from '@/domain/race/types';

import type { RaceSharing } from './useRaceSharing';

export function ShareBar({ race, sharing }: { race: Race; sharing: RaceSharing }): ReactNode {
  const { busyName } = sharing;
  return (
    <ScreenFooter>
      <Row gap="sm" align="stretch">
        <TileButton
          label="Share card"
          icon="image"
          variant="accent"
          isBusy={busyName === 'card'}
          style={flexStyles.grow}
          onPress={sharing.shareCard}
        />
        <TileButton
          label="Share text"
          icon="chatbubble"
          isBusy={busyName === 'text'}
          style={flexStyles.grow}
          onPress={sharing.shareText}
        />
        <TileButton
          label="Export CSV"
          icon="document-text"
          isBusy={busyName === 'csv'}
          style={flexStyles.grow}
          onPress={sharing.exportCsv}
        />
        {listClips(race).length > 0 && (
          <TileButton
            label="Export video"
            icon="videocam"
            style={flexStyles.grow}
            onPress={() => router.navigate(`/video/${race.id}`)}
          />
        )}
      </Row>
    </ScreenFooter>
  );
}
