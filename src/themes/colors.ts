import type { ThemeName } from '@/domain/settings';

const DARK_COLORS = {
  background: '#0C0906',
  backgroundClear: 'rgba(12,9,6,0)',
  surface: '#1A1816',
  surfaceRaised: '#282523',
  cardFill: 'rgba(255,205,170,0.06)',
  cardHighlight: 'rgba(255,255,255,0.07)',
  cardHighlightEnd: 'rgba(255,255,255,0)',
  tabBarFill: 'rgba(30,24,20,0.96)',
  border: 'rgba(255,255,255,0.12)',
  divider: 'rgba(255,255,255,0.08)',
  track: 'rgba(255,255,255,0.16)',
  scrim: 'rgba(0,0,0,0.66)',
  mediaFill: 'rgba(12,9,6,0.86)',
  pressedFill: 'rgba(0,0,0,0.28)',
  textPrimary: '#FFFFFF',
  textSecondary: 'rgba(255,255,255,0.72)',
  textMuted: 'rgba(255,255,255,0.56)',
  accent: '#FF3D00',
  accentText: '#FF7A4D',
  accentFill: '#4D1200',
  accentBorder: 'rgba(255,61,0,0.55)',
  accentShadow: 'rgba(255,61,0,0.2)',
  onAccent: '#FFFFFF',
  onLane: '#0C0906',
  success: '#00E676',
  successFill: '#12341F',
  warning: '#FFC400',
  warningFill: '#3A2E0C',
  danger: '#FF5470',
  dangerFill: '#3B1419',
  dangerSolid: '#D50032',
  personalRecord: '#C4B5FD',
  personalRecordFill: '#332B40',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

const DAYLIGHT_COLORS: Colors = {
  background: '#F3EFEA',
  backgroundClear: 'rgba(243,239,234,0)',
  surface: '#FFFFFF',
  surfaceRaised: '#EAE4DD',
  cardFill: '#FFFFFF',
  cardHighlight: 'rgba(255,255,255,0)',
  cardHighlightEnd: 'rgba(255,255,255,0)',
  tabBarFill: 'rgba(255,255,255,0.96)',
  border: 'rgba(0,0,0,0.2)',
  divider: 'rgba(0,0,0,0.1)',
  track: 'rgba(0,0,0,0.2)',
  scrim: 'rgba(12,9,6,0.5)',
  mediaFill: 'rgba(12,9,6,0.86)',
  pressedFill: 'rgba(0,0,0,0.16)',
  textPrimary: '#0C0906',
  textSecondary: '#3D3833',
  textMuted: '#5C554E',
  accent: '#E03500',
  accentText: '#B82B00',
  accentFill: '#FFE3D9',
  accentBorder: 'rgba(224,53,0,0.6)',
  accentShadow: 'rgba(224,53,0,0.12)',
  onAccent: '#FFFFFF',
  onLane: '#0C0906',
  success: '#006B37',
  successFill: '#DDF2E5',
  warning: '#7A5200',
  warningFill: '#FBEFCB',
  danger: '#B00028',
  dangerFill: '#FBE2E6',
  dangerSolid: '#B00028',
  personalRecord: '#5B21B6',
  personalRecordFill: '#ECE4FC',
};

/** The fill of each lane's badge in both themes, for lanes 1 to 10. */
export const LANE_COLORS = [
  '#FF7A4D',
  '#4DA3FF',
  '#C4B5FD',
  '#35D6E8',
  '#FF8FB1',
  '#B8E04A',
  '#FFB86B',
  '#8CC8FF',
  '#E59BFF',
  '#D8D2C6',
];

const DAYLIGHT_LINE_COLORS = [
  '#D23F0A',
  '#1467C7',
  '#6D45D9',
  '#087F8C',
  '#C8306A',
  '#587A00',
  '#A85F00',
  '#3F6E99',
  '#9C2FC4',
  '#6B6458',
];

export const GLOW_COLORS = { topLeft: '#FF3D00', topRight: '#8B5CF6', bottom: '#B45309' };

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** The color of each lane's chart line and progress bar. */
  lineColors: string[];
  /** Multiplies the opacity of the background glow. */
  glowOpacity: number;
}

export const THEMES: Record<ThemeName, Theme> = {
  dark: { isDark: true, colors: DARK_COLORS, lineColors: LANE_COLORS, glowOpacity: 1 },
  daylight: {
    isDark: false,
    colors: DAYLIGHT_COLORS,
    lineColors: DAYLIGHT_LINE_COLORS,
    glowOpacity: 0.4,
  },
};

/** The text and fill of a badge or icon tile for each meaning. */
export const TONES = {
  neutral: { text: 'textSecondary', fill: 'surfaceRaised' },
  accent: { text: 'accentText', fill: 'accentFill' },
  success: { text: 'success', fill: 'successFill' },
  warning: { text: 'warning', fill: 'warningFill' },
  danger: { text: 'danger', fill: 'dangerFill' },
  record: { text: 'personalRecord', fill: 'personalRecordFill' },
} satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;
