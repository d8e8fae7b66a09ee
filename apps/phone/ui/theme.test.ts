import { describe, expect, test } from 'vitest';
import { CALL_COLORS, DARK_COLORS, LIGHT_COLORS } from './theme.ts';

const MIN_CONTRAST = 4.5;
const TONES = ['accent', 'positive', 'warning', 'danger', 'neutral'];

/** Each text color with a background on which the app draws it. */
const COLOR_PAIRS = [
  ...['text', 'secondaryText', ...TONES].flatMap((text) =>
    ['background', 'surface', 'fill'].map((background) => [text, background]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ...TONES.map((tone) => ['text', `${tone}Tint`]),
  ...['accent', 'positive', 'danger', 'neutral'].map((tone) => ['onSolid', `${tone}Solid`]),
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('text contrast meets WCAG AA', () => {
  test.each([
    ['light', LIGHT_COLORS],
    ['dark', DARK_COLORS],
  ])('in the %s scheme', (_, colors) => {
    const failingPairs = COLOR_PAIRS.filter(
      ([text, background]) => getContrast(colors[text], colors[background]) < MIN_CONTRAST,
    );
    expect(failingPairs).toEqual([]);
  });

  test('on the lightest part of the in-call gradient', () => {
    const contrast = getContrast(CALL_COLORS.secondaryText, CALL_COLORS.gradientTop);
    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
