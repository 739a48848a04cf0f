import { clampValue } from '@/domain/collections';
import type { Size } from '@/domain/geometry';

/** Each font size is the smaller of two fractions, of the card's width and of its height. */
const NAME_FONT = { widthRatio: 1 / 22, heightRatio: 1 / 12, minSize: 18, maxSize: 32 };
const METRIC_FONT = { widthRatio: 1 / 10, heightRatio: 1 / 7, minSize: 24, maxSize: 80 };
const BUTTON_HEIGHTS = { minimum: 48, besideTable: 110, maximum: 220 };
const BUTTON_RATIO_BESIDE_TABLE = 0.34;
const SPLIT_TEXT_SIZES = { minimum: 24, maximum: 44 };
const MIN_HEIGHT_FOR_DETAILS = 200;
const MIN_TABLE_HEIGHT = 124;
const TABLE_MARGIN = 24;
/** The padding, gaps, labels and progress bar, with and without the row of details. */
const FIXED_HEIGHTS = { detailed: 98, plain: 62 };
/** A line of text with its spacing, as a multiple of its font size. */
const LINE_HEIGHT_FACTOR = 1.3;

export interface FullCardLayout {
  nameSize: number;
  metricSize: number;
  /** Whether there is a row for earlier splits and the goal. */
  hasDetails: boolean;
  /** 0 when the table of splits does not fit. */
  tableHeight: number;
  buttonHeight: number;
  splitTextSize: number;
}

function getFontSize(font: typeof NAME_FONT, { width, height }: Size): number {
  const size = Math.min(width * font.widthRatio, height * font.heightRatio);
  return clampValue(size, font.minSize, font.maxSize);
}

/** Sizes the text from the card, and gives the remaining height to the table and the buttons. */
export function getFullCardLayout(cardSize: Size): FullCardLayout {
  const nameSize = getFontSize(NAME_FONT, cardSize);
  const metricSize = getFontSize(METRIC_FONT, cardSize);
  const hasDetails = cardSize.height >= MIN_HEIGHT_FOR_DETAILS;
  const fixedHeight = hasDetails ? FIXED_HEIGHTS.detailed : FIXED_HEIGHTS.plain;
  const freeHeight = cardSize.height - fixedHeight - (nameSize + metricSize) * LINE_HEIGHT_FACTOR;

  const hasTable = freeHeight >= MIN_TABLE_HEIGHT + BUTTON_HEIGHTS.besideTable;
  const buttonHeight = hasTable
    ? clampValue(
        freeHeight * BUTTON_RATIO_BESIDE_TABLE,
        BUTTON_HEIGHTS.besideTable,
        BUTTON_HEIGHTS.maximum,
      )
    : Math.max(freeHeight, BUTTON_HEIGHTS.minimum);

  return {
    nameSize,
    metricSize,
    hasDetails,
    tableHeight: hasTable ? freeHeight - buttonHeight - TABLE_MARGIN : 0,
    buttonHeight,
    splitTextSize: clampValue(buttonHeight / 3, SPLIT_TEXT_SIZES.minimum, SPLIT_TEXT_SIZES.maximum),
  };
}
