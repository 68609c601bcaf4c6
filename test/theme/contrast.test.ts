import { DARK_COLORS, LIGHT_COLORS, type ColorName } from '../../src/theme/colors';

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function computeContrast(first: string, second: string) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACE_MINIMUMS = {
  text: 7,
  title: 7,
  textSecondary: 7,
  textTertiary: 4.5,
  link: 4.5,
  error: 4.5,
  outline: 3,
  accent: 3,
  doneOutline: 3,
};

const PAIRS = [
  ...['page', 'card', 'field'].flatMap((surface) =>
    Object.entries(SURFACE_MINIMUMS).map(([foreground, minimum]) => [foreground, surface, minimum]),
  ),
  ['onAccent', 'accent', 4.5],
  ['onDone', 'done', 4.5],
  ['card', 'error', 4.5],
  ['addIcon', 'accent', 3],
  ['onSnackbar', 'snackbar', 4.5],
  ['snackbarAction', 'snackbar', 4.5],
] as [ColorName, ColorName, number][];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_name, colors) => {
  test.each(PAIRS)('%s on %s reaches %d:1', (foreground, background, minimum) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(minimum);
  });

  test.each(Object.entries(colors.tones))(
    'the %s tone reaches 4.5:1',
    (_role, { text, background }) => {
      expect(computeContrast(text, background)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
