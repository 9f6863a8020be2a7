import { BRAND_PRESETS, buildColors, TONE_COLORS } from './colors';

const TEXT_PAIRS = [
  ['onBrand', 'brand'],
  ['textPrimary', 'background'],
  ...Object.values(TONE_COLORS).flatMap(({ text, tint }) => [
    [text, tint],
    [text, 'surface'],
    [text, 'background'],
  ]),
];

function computeLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map(start => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('%s scheme', scheme => {
  test.each(Object.keys(BRAND_PRESETS))('keeps a text contrast of 4.5 with %s', brandColor => {
    const colors = buildColors(scheme, brandColor);

    const lowContrastPairs = TEXT_PAIRS.filter(
      ([text, fill]) => computeContrast(colors[text], colors[fill]) < 4.5,
    );

    expect(lowContrastPairs).toEqual([]);
  });
});
