export const radii = { field: 16, card: 24, sheet: 32 } as const;

export const SCREEN_PADDING = 20;

export const MIN_TOUCH_TARGET = 44;

/** Values for the `boxShadow` style. */
export const shadows = {
  raised: '0px 10px 24px rgba(0, 0, 0, 0.5)',
  primaryGlow: '0px 2px 14px rgba(16, 185, 129, 0.28)',
} as const;
