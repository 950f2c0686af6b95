import { darkPalette, lightPalette, tones } from './theme';

const BACKGROUNDS = [
  'background',
  'groupedBackground',
  'sheetBackground',
  'surface',
  'raisedSurface',
  'controlFill',
];
const TEXT_PAIRS = [
  ...['foreground', 'mutedForeground', 'accent', 'warning'].flatMap((text) =>
    BACKGROUNDS.map((background) => [text, background]),
  ),
  ...Object.values(tones).map(({ content, container }) => [content, container]),
  ['onAccent', 'accent'],
  ['inverseAccent', 'inverseSurface'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colors) {
  const luminances = colors.map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(Object.entries({ lightPalette, darkPalette }))(
  'text in %s has a contrast of at least 4.5',
  (_name, palette) => {
    expect(
      TEXT_PAIRS.filter((pair) => computeContrast(pair.map((name) => palette[name])) < 4.5),
    ).toEqual([]);
  },
);
