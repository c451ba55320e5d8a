export const CARD_FORMATS = ['story', 'post', 'square'] as const;

export type CardFormat = (typeof CARD_FORMATS)[number];

export const CARD_WIDTH_PX = 1080;

/**
 * A card is laid out at this width on every phone. Android captures a view at the screen's density
 * and then resizes it; from a density of 2, this width is never enlarged.
 */
export const CARD_WIDTH_PT = 540;

export const CARD_MARGIN_PT = 36;

/** Height divided by width. */
export const CARD_HEIGHT_RATIOS: Record<CardFormat, number> = {
  story: 16 / 9,
  post: 5 / 4,
  square: 1,
};
