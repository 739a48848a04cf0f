export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { small: 8, control: 16, card: 26, pill: 999 };
export const DURATION_MS = { fast: 150, normal: 220 };

export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 600;
export const TAB_BAR_HEIGHT = 64;
