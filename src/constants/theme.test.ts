import { colorSchemes } from './theme';

const TEXT_ROLES = ['onSurface', 'onSurfaceVariant', 'primary', 'warning', 'error'];
const BACKGROUND_ROLES = [
  'background',
  'surface',
  'surfaceVariant',
  'primaryContainer',
  'warningContainer',
  'errorContainer',
];
const ROLE_PAIRS = [
  ...TEXT_ROLES.flatMap((text) => BACKGROUND_ROLES.map((background) => [text, background])),
  ['onPrimary', 'primary'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(colorSchemes))('%s theme', (_name, colors) => {
  test.each(ROLE_PAIRS)('%s on %s has a contrast of at least 7:1', (textRole, backgroundRole) => {
    expect(getContrastRatio(colors[textRole], colors[backgroundRole])).toBeGreaterThanOrEqual(7);
  });
});
