/** FlashList's default on phones. In a browser it would render twice as far beyond the viewport. */
export const DRAW_DISTANCE_PX = 250;
