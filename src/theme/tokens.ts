export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
};

export const radius = {
  mark: 3,
  segment: 9,
  control: 12,
  card: 14,
  sheet: 24,
  full: 999,
};

export const borderWidth = { thin: 1, thick: 2 };

export const sizes = {
  touchTarget: 48,
  field: 52,
  mainButton: 56,
  dialogWidth: 440,
  messageWidth: 360,
  formWidth: 640,
};

export const iconSizes = {
  small: 16,
  medium: 20,
  large: 24,
  banner: 30,
  hero: 40,
};

export const barHeights = { thin: 4, medium: 6, thick: 8, hero: 12 };

/** Two window heights and three widths, at the standard text size. */
export const breakpoints = {
  landscapePhone: 500,
  short: 700,
  narrow: 340,
  wide: 700,
  extraWide: 1_000,
};

/** Widths of things that hold text, at the standard text size. */
export const columnWidths = {
  percentage: 44,
  factorValue: 56,
  swipeAction: 88,
  stationName: 80,
  riskChip: 108,
  rowLabel: 104,
  readingButton: 120,
  field: 150,
  tab: 140,
  figure: 118,
  largeFigure: 150,
  footerActions: 440,
  periodSelector: 330,
};

export const chartHeights = { line: 168, bar: 220 };

export const opacity = { pressed: 0.6, chartArea: 0.18 };

export const ANIMATION_MS = 160;
