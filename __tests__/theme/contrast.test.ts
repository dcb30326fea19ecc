import { darkPalette, lightPalette } from '../../src/theme/palettes';
import { stateAppearance } from '../../src/theme/stateAppearance';

const STATES = Object.values(stateAppearance);

const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceMuted', 'accentTint'].flatMap(
    (background) => [
      ['textPrimary', background],
      ['textSecondary', background],
    ],
  ),
  ...STATES.flatMap(({ text, tint }) =>
    [tint, 'surface', 'background'].map((background) => [text, background]),
  ),
  ['textPrimary', 'selectedSegment'],
  ['onPrimary', 'primary'],
  ['onDanger', 'dangerSurface'],
];

const GRAPHIC_PAIRS = [
  ...STATES.map(({ solid }) => [solid, 'surface']),
  ['accent', 'surface'],
  ['borderStrong', 'background'],
];

/** The WCAG 2 relative luminance of a "#RRGGBB" colour. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_name, palette) => {
  it.each(TEXT_PAIRS)(
    'gives the text %s on %s a contrast of 4.5',
    (foreground, background) => {
      expect(
        calculateContrast(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(GRAPHIC_PAIRS)(
    'gives the graphic %s on %s a contrast of 3',
    (foreground, background) => {
      expect(
        calculateContrast(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
