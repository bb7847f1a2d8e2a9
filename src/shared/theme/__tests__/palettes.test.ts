import { createPalette, THEME_NAMES } from '../palettes';

/** Each text token with the stacks of fills, bottom first, that it is drawn on over `background`. */
const FILLS_BY_TEXT = {
  foreground: [[], ['fillLight'], ['fillMedium'], ['fillStrong'], ['fillLight', 'fillLight']],
  textSecondary: [[], ['fillLight'], ['fillMedium']],
  error: [[], ['fillLight'], ['fillMedium']],
  background: [['foreground'], ['textSecondary'], ['error']],
};

function blendLayers(colors) {
  return colors.reduce(
    (below, color) => {
      const [red, green, blue, alpha = 1] = color
        .match(/\w\w/g)
        .map(byte => parseInt(byte, 16) / 255);
      return [red, green, blue].map(
        (channel, index) => channel * alpha + below[index] * (1 - alpha),
      );
    },
    [0, 0, 0],
  );
}

/** WCAG 2 relative luminance. */
function getLuminance(colors) {
  const [red, green, blue] = blendLayers(colors).map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, fillColors) {
  const luminances = [getLuminance(fillColors), getLuminance([...fillColors, textColor])];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(THEME_NAMES)('%s', themeName => {
  it.each(['light', 'dark'])('%s has a contrast of at least 4.5:1 for all text', colorScheme => {
    const palette = createPalette(themeName, colorScheme);

    const contrasts = Object.entries(FILLS_BY_TEXT).flatMap(([text, stacks]) =>
      stacks.map(fills => ({
        text,
        fills,
        contrast: getContrast(
          palette[text],
          ['background', ...fills].map(token => palette[token]),
        ),
      })),
    );

    expect(contrasts.filter(({ contrast }) => !(contrast >= 4.5))).toEqual([]);
  });
});
