import { useQuery } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, useState, type ReactNode } from 'react';

import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { StackHeader } from '@/components/ui/Header';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { ScreenFooter, ScreenToolbar } from '@/components/ui/Screen';
import { createOverlayTimeline } from '@/domain/overlay/timeline';
import { useServices } from '@/services/services';

import { ClipPreview } from './ClipPreview';
import type { ClipSelection } from './clipSelection';
import { DeleteClipDialog } from './DeleteClipDialog';
import { SyncControl } from './SyncControl';
import { useVideoExport } from './useVideoExport';

function RenderProgress({ progress, onCancel }: { progress: number; onCancel(): void }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <ProgressCard title="Rendering video" progress={progress} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
}

interface ClipEditorProps {
  selection: ClipSelection;
  clipPicker: ReactNode;
}

export function ClipEditor({ selection, clipPicker }: ClipEditorProps): ReactNode {
  const { race, runner, clip } = selection;
  const { fileStorage, videoRenderer } = useServices();
  const [initialOffsetMs] = useState(clip.clipStartOffsetMs);
  const [isDeleting, setIsDeleting] = useState(false);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);

  const uri = fileStorage.getDocumentUri(clip.filePath);
  const infoQuery = useQuery({
    queryKey: ['videoInfo', uri],
    queryFn: () => videoRenderer.readVideoInfo(uri),
    staleTime: 'static',
  });
  const frame = infoQuery.data;
  const layers = useMemo(
    () => (frame ? createOverlayTimeline(race, runner, clip, frame) : []),
    [race, runner, clip, frame],
  );
  const { progress, errorMessage, startExport, cancelExport, captureHost } = useVideoExport(
    selection,
    layers,
  );
  const isRendering = progress !== null;

  function renderContent(): ReactNode {
    if (infoQuery.isError || hasPlaybackFailed) {
      return (
        <EmptyState
          icon="videocam-off"
          tone="danger"
          title="This clip is missing"
          message="Its file is gone or can’t be played. The race’s times are safe."
        >
          <Button label="Remove clip" variant="secondary" onPress={() => setIsDeleting(true)} />
        </EmptyState>
      );
    }
    if (!frame) return <QueryPlaceholder query={infoQuery} />;
    return (
      <>
        <ClipPreview
          uri={uri}
          frame={frame}
          durationMs={clip.durationMs}
          layers={layers}
          onError={() => setHasPlaybackFailed(true)}
        />
        <ScreenFooter>
          <FieldError message={errorMessage} />
          {isRendering && <RenderProgress progress={progress} onCancel={cancelExport} />}
          {!isRendering && <SyncControl selection={selection} initialOffsetMs={initialOffsetMs} />}
          {!isRendering && <Button label="Export" icon="share" onPress={startExport} />}
        </ScreenFooter>
      </>
    );
  }

  return (
    <>
      <StackHeader title="Export video">
        <IconButton
          icon="trash-outline"
          label="Delete clip"
          disabled={isRendering}
          onPress={() => setIsDeleting(true)}
        />
      </StackHeader>
      {!isRendering && <ScreenToolbar>{clipPicker}</ScreenToolbar>}
      {renderContent()}
      {isDeleting && (
        <DeleteClipDialog selection={selection} onClose={() => setIsDeleting(false)} />
      )}
      {captureHost}
    </>
  );
}
