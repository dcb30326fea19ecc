import { mapValues } from 'lodash-es';
import type { Preferences } from '../domain/preferences';
import { darkPalette, lightPalette, type Palette } from './palettes';
import { type TextPreset, textPresets, type TextVariant } from './textPresets';
import { breakpoints, spacing } from './tokens';

const TEXT_SCALES = { standard: 1, large: 1.2, largest: 1.4 };
/** The limit of the app's text scale multiplied by the system's font scale. */
const MAX_TOTAL_SCALE = 2;

export interface AppTheme {
  isDark: boolean;
  colors: Palette;
  text: Record<TextVariant, TextPreset>;
  maxFontSizeMultiplier: number;
  /** The total text scale. Multiplies the width of anything that holds text. */
  scale: number;
  screenMargin: number;
  isNarrow: boolean;
  isWide: boolean;
  isExtraWide: boolean;
  isShort: boolean;
  isLandscapePhone: boolean;
}

interface ThemeInput {
  isDark: boolean;
  textSize: Preferences['textSize'];
  width: number;
  height: number;
  fontScale: number;
}

export function buildTheme({
  isDark,
  textSize,
  width,
  height,
  fontScale,
}: ThemeInput): AppTheme {
  const textScale = TEXT_SCALES[textSize];
  const scale = Math.min(MAX_TOTAL_SCALE, textScale * Math.max(1, fontScale));
  const scaledWidth = width / scale;

  return {
    isDark,
    colors: isDark ? darkPalette : lightPalette,
    text: mapValues(textPresets, ({ fontFamily, fontSize, lineHeight }) => ({
      fontFamily,
      fontSize: fontSize * textScale,
      lineHeight: Math.round(lineHeight * textScale),
    })),
    maxFontSizeMultiplier: MAX_TOTAL_SCALE / textScale,
    scale,
    screenMargin: width >= breakpoints.wide ? spacing.xl : spacing.lg,
    isNarrow: scaledWidth < breakpoints.narrow,
    isWide: scaledWidth >= breakpoints.wide,
    isExtraWide: scaledWidth >= breakpoints.extraWide,
    isShort: height / scale < breakpoints.short,
    isLandscapePhone: height < breakpoints.landscapePhone && width > height,
  };
}
