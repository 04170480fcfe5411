import { DARK_COLORS, LIGHT_COLORS, TONE_COLORS } from './tokens';

const TEXT_COLOR_NAMES = [
  'text',
  'textSecondary',
  'accent',
  'error',
  'jsonKey',
  'jsonString',
  'jsonNumber',
  'jsonLiteral',
];

const COLOR_PAIRS = [
  ...TEXT_COLOR_NAMES.flatMap((name) =>
    ['background', 'surface', 'accentBackground'].map((backgroundName) => [name, backgroundName]),
  ),
  ...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
  ['textOnAccent', 'accent'],
  ['text', 'searchHighlight'],
];

/** WCAG 2.2, "relative luminance". */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s theme', (_, colors) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    const luminances = [colors[foreground], colors[background]].map((color) => getLuminance(color) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
