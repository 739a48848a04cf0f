export type PaceUnit = 'km' | 'mile';
export type ThemeName = 'dark' | 'daylight';

export interface Settings {
  coachMode: boolean;
  voiceOn: boolean;
  /** 1 is the platform's normal speed. */
  speechRate: number;
  paceUnit: PaceUnit;
  themeName: ThemeName;
}

export const DEFAULT_SETTINGS: Settings = {
  coachMode: false,
  voiceOn: true,
  speechRate: 1,
  paceUnit: 'mile',
  themeName: 'dark',
};
