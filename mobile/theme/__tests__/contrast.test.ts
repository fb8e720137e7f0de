import { applyOpacity, cardColors, palettes } from '../tokens';

/** WCAG 2 level AA, for text of any size. */
const MIN_CONTRAST_RATIO = 4.5;
const ACCENT_NAMES = ['primary', 'success', 'warning', 'danger', 'purple', 'rose'];

function parseChannels(hexColor: string) {
  return hexColor.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
}

/** `backdrop` shows through a `color` that has an alpha channel. */
function getLuminance(color: string, backdrop = color) {
  const channels = parseChannels(color);
  const alpha = channels[3] ?? 1;
  const [red, green, blue] = parseChannels(backdrop)
    .map((channel, index) => channels[index] * alpha + channel * (1 - alpha))
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor: string, fillColor: string, backdrop?: string) {
  const luminances = [getLuminance(textColor), getLuminance(fillColor, backdrop)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  it.each(['background', 'surface', 'surfaceRaised'])('has readable text on %s', (fillName) => {
    const faintNames = ['text', 'textSecondary', ...ACCENT_NAMES].filter(
      (name) => getContrastRatio(palette[name], palette[fillName]) < MIN_CONTRAST_RATIO,
    );

    expect(faintNames).toEqual([]);
  });

  it.each(['background', 'surface'])('has readable accents on their tints over %s', (fillName) => {
    const faintNames = ACCENT_NAMES.filter(
      (name) =>
        getContrastRatio(palette[name], applyOpacity(palette[name]), palette[fillName]) <
        MIN_CONTRAST_RATIO,
    );

    expect(faintNames).toEqual([]);
  });

  it('has readable text on each filled accent', () => {
    const faintNames = ACCENT_NAMES.filter(
      (name) => getContrastRatio(palette.onPrimary, palette[name]) < MIN_CONTRAST_RATIO,
    );

    expect(faintNames).toEqual([]);
  });
});

it('has readable text on every bank card', () => {
  const faintColors = cardColors.gradients
    .flatMap(({ start, end }) => [start, end])
    .filter((color) => getContrastRatio(cardColors.text, color) < MIN_CONTRAST_RATIO);

  expect(faintColors).toEqual([]);
});
