import { useEffect, useRef, useState, type ReactNode } from 'react';

import { useArtworkCapture } from '@/components/useArtworkCapture';
import { getUserMessage, InputError } from '@/domain/InputError';
import { getImageKey, type Layer } from '@/domain/overlay/layer';
import { getClipDirectory, updateClip } from '@/domain/race/clips';
import { createRaceFileName } from '@/domain/results/fileName';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { showExportError } from '@/hooks/useFileExport';
import { showWriteError, useUpdateRace } from '@/hooks/useTransaction';
import { useServices } from '@/services/services';
import type { RenderRequest } from '@/services/video';

import type { ClipSelection } from './clipSelection';
import { OverlayPicture } from './OverlayPicture';

interface VideoExport {
  /** From 0 to 1 during an export, and otherwise null. */
  progress: number | null;
  errorMessage: string | null;
  startExport(): void;
  cancelExport(): void;
  captureHost: ReactNode;
}

/** 16 Mbit/s, twice the recording's rate, since each platform picks its own export rate. */
const OUTPUT_BYTES_PER_MS = 2000;
const RESERVED_BYTES = 50_000_000;
/** The part of the progress bar that drawing the overlay's images takes. */
const CAPTURE_RATIO = 0.15;
const RENDER_ERROR_MESSAGE =
  'The video couldn’t be made. Keep the app open while it renders, and try again.';

export function useVideoExport(
  { race, runner, clip }: ClipSelection,
  layers: Layer[],
): VideoExport {
  const { fileStorage, shareSheet, videoRenderer } = useServices();
  const { capturePng, captureHost } = useArtworkCapture();
  const { busyName, runAction } = useExclusiveAction<'export'>();
  const updateRace = useUpdateRace(race.id);
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function assertFreeStorage(): void {
    const missingBytes =
      clip.durationMs * OUTPUT_BYTES_PER_MS + RESERVED_BYTES - fileStorage.getAvailableBytes();
    if (missingBytes > 0) {
      throw new InputError(
        `There isn’t enough storage. Free up ${Math.ceil(missingBytes / 1e6)} MB and try again.`,
      );
    }
  }

  /** Draws each distinct image once, renders the video, and deletes the images again. */
  async function renderVideo(outputUri: string, signal: AbortSignal): Promise<void> {
    const imageUris = new Map<string, string>();
    const renderLayers: RenderRequest['layers'] = [];
    try {
      for (const { image, ...placement } of layers) {
        if (signal.aborted) throw new Error(`Export of clip ${clip.id} was cancelled`);
        const request = {
          content: <OverlayPicture image={image} />,
          designSize: image,
          sizePx: placement,
        };
        const uri = imageUris.get(getImageKey(image)) ?? (await capturePng(request));
        imageUris.set(getImageKey(image), uri);
        renderLayers.push({ ...placement, uri });
        setProgress((CAPTURE_RATIO * renderLayers.length) / layers.length);
      }
      await videoRenderer.renderVideo(
        { sourceUri: fileStorage.getDocumentUri(clip.filePath), outputUri, layers: renderLayers },
        (renderProgress) => setProgress(CAPTURE_RATIO + (1 - CAPTURE_RATIO) * renderProgress),
        signal,
      );
    } catch (error) {
      fileStorage.deleteFile(outputUri);
      throw error;
    } finally {
      imageUris.forEach((uri) => fileStorage.deleteFile(uri));
    }
  }

  async function exportVideo(): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(0);
    setErrorMessage(null);

    // A clip keeps one export. AVFoundation also refuses to overwrite a file.
    const exportedPath = `${getClipDirectory(race.id, clip.id)}/${createRaceFileName(race, 'mp4', runner)}`;
    const outputUri = fileStorage.getDocumentUri(exportedPath);
    if (clip.exportedPath !== null) {
      fileStorage.deleteFile(fileStorage.getDocumentUri(clip.exportedPath));
    }
    fileStorage.deleteFile(outputUri);
    assertFreeStorage();

    await renderVideo(outputUri, controller.signal);
    await updateRace((stored) =>
      updateClip(stored, runner.id, clip.id, (storedClip) => ({ ...storedClip, exportedPath })),
    ).catch(showWriteError);
    await shareSheet.shareFile(outputUri, 'mp4').catch(showExportError);
  }

  function showFailure(error: unknown): void {
    if (!controllerRef.current?.signal.aborted) {
      setErrorMessage(getUserMessage(error, RENDER_ERROR_MESSAGE));
    }
  }

  return {
    progress: busyName === null ? null : progress,
    errorMessage,
    captureHost,
    startExport: () => runAction('export', exportVideo, showFailure),
    cancelExport: () => controllerRef.current?.abort(),
  };
}
