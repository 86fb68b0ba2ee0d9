/** The logo's geometry, in a view box of 100 by 100 units. */
export const LOGO_TILE_RADIUS = 26;
export const LOGO_HOOK = {
  d: "M54 33v12c0 7 13 8 13 20a16.5 16.5 0 0 1-33 0v-5",
  strokeWidth: 6.5,
} as const;
export const LOGO_EYE = { cx: 54, cy: 24, r: 7.5, strokeWidth: 6 } as const;
