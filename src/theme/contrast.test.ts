import { colors } from './colors';
import { coverPalettes } from './coverPalettes';

function calculateLuminance(color: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(lightColor: string, darkColor: string) {
  return (calculateLuminance(lightColor) + 0.05) / (calculateLuminance(darkColor) + 0.05);
}

test.each([
  ['textMuted', 'surfaceRaised'],
  ['primaryText', 'surfaceRaised'],
  ['danger', 'surfaceRaised'],
  ['warning', 'surfaceRaised'],
  ['info', 'surfaceRaised'],
  ['primary', 'onPrimary'],
  ['ownMessageMuted', 'ownMessageBackground'],
] as const)('%s and %s have a contrast of at least 4.5', (lightName, darkName) => {
  expect(calculateContrast(colors[lightName], colors[darkName])).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.entries(coverPalettes))(
  'text on a %s cover has a contrast of at least 4.5',
  (_name, palette) => {
    expect(calculateContrast(palette.text, palette.shade)).toBeGreaterThanOrEqual(4.5);
  },
);
