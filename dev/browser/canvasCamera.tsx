import { useEffect, useRef, type ReactNode } from 'react';

import type { Camera, CameraPreviewProps, Recorder } from '@/services/video';

import { drawTrackScene, SCENE_SIZE } from './trackScene';
import type { FakeFileStorage } from '../fakes/fileStorage';

const FRAME_INTERVAL_MS = 50;

function createRecorder(canvas: HTMLCanvasElement, fileStorage: FakeFileStorage): Recorder {
  const mediaRecorder = new MediaRecorder(canvas.captureStream());
  return {
    recordClip: () =>
      new Promise((resolve) => {
        const startMs = performance.now();
        mediaRecorder.ondataavailable = ({ data }) => {
          const videoInfo = { ...SCENE_SIZE, durationMs: performance.now() - startMs };
          resolve(fileStorage.addTemporaryFile({ content: data, videoInfo }));
        };
        mediaRecorder.start();
      }),
    stopRecording: () => mediaRecorder.stop(),
  };
}

/** A camera that films an animated canvas into a playable WebM file. */
export function createCanvasCamera(fileStorage: FakeFileStorage, fault: string | null): Camera {
  function Preview({ zoom, onReady }: CameraPreviewProps): ReactNode {
    const canvasRef = useRef<HTMLCanvasElement>(null);

    useEffect(() => {
      const context = canvasRef.current?.getContext('2d');
      if (!context) return;
      const drawFrame = (): void => drawTrackScene(context, performance.now(), zoom);
      drawFrame();
      const timer = setInterval(drawFrame, FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [zoom]);

    useEffect(() => {
      if (canvasRef.current) onReady(createRecorder(canvasRef.current, fileStorage));
    }, [onReady]);

    return (
      <canvas
        ref={canvasRef}
        {...SCENE_SIZE}
        style={{ width: '100%', height: '100%', objectFit: 'cover' }}
      />
    );
  }

  return {
    Preview,
    fileExtension: 'webm',
    async requestPermissions() {
      if (fault === 'camera-failed') throw new Error('fault is camera-failed');
      return fault === 'camera-denied' || fault === 'microphone-denied' ? fault : 'granted';
    },
    findTemporaryRecording: () => null,
  };
}
