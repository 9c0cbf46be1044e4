import { darkColors, lightColors, type ColorToken } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_AND_FILL_PAIRS: [ColorToken, ColorToken][] = [
  ['foreground', 'background'],
  ['foreground', 'surface'],
  ['foreground', 'accentSoft'],
  ['foreground', 'dangerSoft'],
  ['foregroundMuted', 'background'],
  ['foregroundMuted', 'surface'],
  ['foregroundMuted', 'accentSoft'],
  ['danger', 'background'],
  ['danger', 'dangerSoft'],
  ['success', 'surface'],
  ['onAccent', 'accent'],
  ['onTile', 'tile'],
  ['onOverlay', 'overlay'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hex: string) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors: string[]) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  { scheme: 'light', colors: lightColors },
  { scheme: 'dark', colors: darkColors },
])('$scheme colors', ({ colors }) => {
  it.each(TEXT_AND_FILL_PAIRS)('%s on %s meets the minimum text contrast', (text, fill) => {
    expect(computeContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
