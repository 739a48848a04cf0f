import type { Size } from '@/domain/geometry';
import { SPACING } from '@/themes/metrics';

export const HEADER_HEIGHT = 84;
export const HEADER_TILE_SIZE = { width: 50, height: 58 };
export const SCREEN_PADDING = SPACING.sm;

const GAPS = { narrow: 3, wide: 6 };
const MIN_ROW_HEIGHT_FOR_WIDE_GAP = 60;
const MIN_FULL_CARD_HEIGHT = 150;
const MAX_FULL_CARD_ASPECT_RATIO = 3.5;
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
  const gap = area.height / rowCount < MIN_ROW_HEIGHT_FOR_WIDE_GAP ? GAPS.narrow : GAPS.wide;
  const cardWidth = (area.width - gap * (columnCount - 1)) / columnCount;
  const cardHeight = (area.height - gap * (rowCount - 1)) / rowCount;

  // The variant ignores the camera, so that no touched view unmounts when it opens or closes.
  const minFullHeight = Math.max(MIN_FULL_CARD_HEIGHT, cardWidth / MAX_FULL_CARD_ASPECT_RATIO);
  const standardVariant = cardHeight >= minFullHeight ? 'full' : 'compact';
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
