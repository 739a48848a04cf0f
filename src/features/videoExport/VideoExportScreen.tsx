import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { Race } from '@/domain/race/types';
import { useRace } from '@/hooks/queries';
import { useServices } from '@/services/services';

import { ClipEditor } from './ClipEditor';
import type { ClipSelection } from './clipSelection';

function listSelections(race: Race): ClipSelection[] {
  return race.runners.flatMap((runner) => runner.clips.map((clip) => ({ race, runner, clip })));
}

function getClipLabel({ runner, clip }: ClipSelection): string {
  const { displayName, clips } = runner;
  return clips.length > 1 ? `Clip ${clips.indexOf(clip) + 1} · ${displayName}` : displayName;
}

export function VideoExportScreen(): ReactNode {
  const { raceId, runnerId } = useLocalSearchParams<{ raceId: string; runnerId?: string }>();
  const { audioSession } = useServices();
  const query = useRace(raceId);
  const [clipId, setClipId] = useState<string | null>(null);
  useEffect(() => audioSession.restoreSilentSwitch, [audioSession]);

  const selections = query.data ? listSelections(query.data) : [];
  const selection =
    selections.find(({ clip }) => clip.id === clipId) ??
    selections.find(({ runner }) => runner.id === runnerId) ??
    selections[0];

  if (!selection) {
    return (
      <Screen>
        <StackHeader title="Export video" />
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="videocam-off"
              title="No clips"
              message="Tap Video during a race to film a runner."
            >
              <Button label="Back to results" onPress={router.back} />
            </EmptyState>
          )}
        </QueryView>
      </Screen>
    );
  }

  const options = selections.map((option) => ({
    value: option.clip.id,
    label: getClipLabel(option),
  }));
  const clipPicker = options.length > 1 && (
    <ChipGroup label="Clip" options={options} value={selection.clip.id} onChange={setClipId} />
  );
  return (
    <Screen>
      <ClipEditor key={selection.clip.id} selection={selection} clipPicker={clipPicker} />
    </Screen>
  );
}
