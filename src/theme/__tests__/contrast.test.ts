import { processColor } from 'react-native';
import { themes } from '..';

/** WCAG's relative luminance of colours painted one over the other. */
function luminance(...layers: string[]) {
  const [red, green, blue] = layers
    .map((color) => Number(processColor(color)))
    .reduce(
      (under, argb) => {
        const alpha = (argb >>> 24) / 255;
        return [16, 8, 0].map((shift, at) => ((argb >> shift) & 255) * alpha + under[at] * (1 - alpha));
      },
      [0, 0, 0],
    )
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast([text, ...ground]: string[]) {
  const sides = [luminance(text) + 0.05, luminance(...ground) + 0.05];
  return Math.max(...sides) / Math.min(...sides);
}

test('the measure agrees with published figures', () => {
  expect(contrast(['#000000', '#FFFFFF'])).toBeCloseTo(21);
  expect(contrast(['#767676', '#FFFFFF'])).toBeCloseTo(4.54);
});

test.each(Object.values(themes))(
  '$scheme text has a contrast of 4.5 wherever it can stand',
  ({ colors, tones }) => {
    const pairs = [colors.page, colors.card, colors.raised].flatMap((surface) => [
      ...[colors.text, colors.textMuted].flatMap((text) => [
        [text, surface],
        [text, surface, colors.well],
      ]),
      ...Object.values(tones).flatMap(({ text, tint }) => [
        [text, surface],
        [text, surface, colors.well],
        [text, surface, tint],
        [colors.onSolid, text],
      ]),
    ]);
    const chosen = Object.values(tones).map(({ text, strongTint }) => [
      text,
      colors.card,
      colors.well,
      strongTint,
    ]);
    const currentTab = [tones.accent.text, colors.card, tones.accent.strongTint];
    expect([...pairs, ...chosen, currentTab].filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  },
);
