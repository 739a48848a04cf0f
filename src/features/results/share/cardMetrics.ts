export const CARD_SIZE_PX = { width: 1080, height: 1350 };

// Every other size on the card is in these design units.
export const CARD_DESIGN_SIZE = { width: 540, height: 675 };
export const CARD_MARGIN = 34;
export const CARD_HEADER_HEIGHT = 120;
export const CARD_FOOTER_HEIGHT = 68;
export const CARD_BODY_SIZE = {
  width: CARD_DESIGN_SIZE.width - 2 * CARD_MARGIN,
  height: CARD_DESIGN_SIZE.height - CARD_HEADER_HEIGHT - CARD_FOOTER_HEIGHT,
};
