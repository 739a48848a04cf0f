import type { Size } from '@/domain/geometry';
import { SPACING } from '@/themes/metrics';

export const HEADER_HEIGHT = 84;
export const HEADER_TILE_SIZE = { width: 50, height: 58 };
export const SCREEN_PADDING = SPACING.sm;

const MIN_FULL_CARD_HEIGHT = 150;
const MAX_SINGLE_COLUMN_COACH_CARDS = 5;
const MAX_RUNNERS_FOR_LARGE_CAMERA = 2;
/** The height of a card under the large camera, with one runner and with two. */
const CARD_HEIGHTS_UNDER_CAMERA = { single: 214, pair: 156 };

export type CardVariant = 'full' | 'compact' | 'coach';

export interface LiveLayout {
  variant: CardVariant;
  columnCount: number;
  gap: number;
  cardWidth: number;
  cardHeight: number;
  camera: 'closed' | 'large' | 'thumbnail';
}

interface LayoutOptions {
  /** The area under the header. */
  area: Size;
  runnerCount: number;
  coachMode: boolean;
  isCameraOpen: boolean;
}

/** Divides `area` among the cards, so that every card is visible without scrolling. */
export function getLiveLayout({
  area,
  runnerCount,
  coachMode,
  isCameraOpen,
}: LayoutOptions): LiveLayout {
  const columnCount = coachMode && runnerCount > MAX_SINGLE_COLUMN_COACH_CARDS ? 2 : 1;
  const rowCount = Math.ceil(runnerCount / columnCount);
  const gap = area.height / rowCount < 60 ? 3 : 6;
  const cardWidth = (area.width - gap * (columnCount - 1)) / columnCount;
  const cardHeight = (area.height - gap * (rowCount - 1)) / rowCount;

  // The variant ignores the camera, so that no touched view unmounts when it opens or closes.
  const standardVariant = cardHeight >= MIN_FULL_CARD_HEIGHT ? 'full' : 'compact';
  const variant = coachMode ? 'coach' : standardVariant;
  const layout: LiveLayout = { variant, columnCount, gap, cardWidth, cardHeight, camera: 'closed' };

  if (!isCameraOpen) return layout;
  if (runnerCount > MAX_RUNNERS_FOR_LARGE_CAMERA) return { ...layout, camera: 'thumbnail' };
  return {
    ...layout,
    camera: 'large',
    cardHeight: CARD_HEIGHTS_UNDER_CAMERA[runnerCount === 1 ? 'single' : 'pair'],
  };
}
