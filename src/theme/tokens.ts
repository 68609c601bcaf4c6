export const spacing = { xxs: 2, xs: 4, xsm: 6, sm: 8, smd: 12, md: 16, lg: 24, xl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, card: 18, sheet: 24, full: 999 } as const;

export const border = { thin: 1, thick: 2 } as const;

export const iconSize = { xs: 14, sm: 18, md: 20, lg: 24, xl: 28 } as const;

export const size = {
  touchTarget: 44,
  chip: 36,
  check: 26,
  dot: 14,
  areaTile: 38,
  strip: 34,
  fieldRow: 52,
  primaryButton: 52,
  addButton: 54,
  tabBar: 68,
  textArea: 96,
  cover: 112,
  thumbnailWidth: 76,
  thumbnailHeight: 56,
  swipeAction: 92,
  chart: 72,
} as const;

export const card = {
  /** From the screen edge to a card. */
  inset: 10,
  /** From the screen edge to text, on or between cards. */
  textInset: 26,
  gap: 12,
  rowGap: 14,
  rowPadding: 10,
} as const;

/** In milliseconds. */
export const duration = { fast: 150, normal: 250, slow: 400, snackbar: 6000 } as const;

export const interaction = {
  pressedScale: 0.96,
  pressedOpacity: 0.6,
  disabledOpacity: 0.4,
} as const;

/** Upper bounds on the phone's text size multiplier. */
export const maxFontScale = { body: 2, control: 1.5, display: 1.3, compact: 1.2 } as const;
