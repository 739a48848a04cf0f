import { createContext, use } from 'react';

import type { SqlConnection } from '@/database/sql';

import type { Clock } from './clock';
import type { Haptics, Speech } from './feedback';
import type { FilePicker, FileStorage, ShareSheet, ViewCapture } from './files';
import type { TouchSurface } from './touchSurface';
import type { AudioSession, Camera, VideoPlayer, VideoRenderer } from './video';

/** The device capabilities that an entry point passes to `registerApp`. */
export interface Services {
  audioSession: AudioSession;
  camera: Camera;
  clock: Clock;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  haptics: Haptics;
  shareSheet: ShareSheet;
  speech: Speech;
  touchSurface: TouchSurface;
  VideoPlayer: VideoPlayer;
  videoRenderer: VideoRenderer;
  viewCapture: ViewCapture;
  createId(): string;
  openConnection(): Promise<SqlConnection>;
  openSystemSettings(): Promise<void>;
  /** Sets the appearance of system views, such as the keyboard, scroll bars and the share sheet. */
  setColorScheme(scheme: 'dark' | 'light'): void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
