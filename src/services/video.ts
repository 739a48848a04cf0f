import type { ComponentType, Ref } from 'react';

import type { Size } from '@/domain/geometry';
import type { LayerPlacement } from '@/domain/overlay/layer';

export type PermissionResult = 'granted' | 'camera-denied' | 'microphone-denied';

export interface Recorder {
  /** Starts recording, and resolves to the temporary file's URI when the recording ends. */
  recordClip(): Promise<string>;
  stopRecording(): void;
}

export interface CameraPreviewProps {
  /** From 0, the widest view, to 1. */
  zoom: number;
  /** Can be called again, for example when the app returns to the foreground. */
  onReady(recorder: Recorder): void;
  onError(): void;
}

export interface Camera {
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
  fileExtension: string;
  requestPermissions(): Promise<PermissionResult>;
  /** Returns the URI of the newest temporary recording written since `sinceEpochMs`, or null. */
  findTemporaryRecording(sinceEpochMs: number): string | null;
}

/** `width` and `height` are the upright size, after the clip's rotation. */
export interface VideoInfo extends Size {
  durationMs: number;
}

export interface RenderRequest {
  sourceUri: string;
  outputUri: string;
  /** In drawing order. Each `uri` is a PNG file. */
  layers: (LayerPlacement & { uri: string })[];
}

export interface VideoRenderer {
  /** Rejects when the file is not a playable video. */
  readVideoInfo(uri: string): Promise<VideoInfo>;
  /** Writes an MP4 file and reports progress from 0 to 1. Rejects when `signal` aborts. */
  renderVideo(
    request: RenderRequest,
    onProgress: (progress: number) => void,
    signal: AbortSignal,
  ): Promise<void>;
}

/** Both calls matter on iOS only, and neither throws. */
export interface AudioSession {
  /** iOS suppresses haptics while the microphone records, unless this is called. */
  allowHapticsWhileRecording(): void;
  /** The camera and the player leave the session in a category that ignores the silent switch. */
  restoreSilentSwitch(): void;
}

export interface PlayerControls {
  startPlayback(): void;
  pausePlayback(): void;
  seekTo(clipMs: number): void;
}

export interface VideoPlayerProps {
  ref: Ref<PlayerControls>;
  uri: string;
  onTimeChange(clipMs: number): void;
  onPlayingChange(isPlaying: boolean): void;
  onError(): void;
}

/** Fills its parent with the picture, and draws no controls. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;
