import { BUBBLE_PALETTES } from '../components/thread/bubblePalettes';
import { AVATAR_COLORS, DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

const MINIMUM_CONTRAST = 4.5;

function combineNames(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

const TEXT_PAIRS = [
  ...combineNames(
    ['textPrimary', 'textSecondary', 'accentText', 'danger', 'warning', 'info'],
    ['background', 'surface', 'card', 'threadBackground'],
  ),
  ...Object.values(TONES).flatMap(({ foreground, container }) =>
    combineNames([foreground, 'textPrimary', 'textSecondary', 'accentText'], [container]),
  ),
  ...Object.values(BUBBLE_PALETTES).flatMap(({ text, meta, accent, background, inset }) =>
    combineNames([text, meta, accent], [background, inset]),
  ),
  ...combineNames(['onPrimary'], ['primary', 'danger']),
  ['onColor', 'toast'],
  ['wordmark', 'background'],
];

// The relative luminance of WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasEnoughContrast(...hexColors) {
  const [darker, lighter] = hexColors.map(getLuminance).sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05) >= MINIMUM_CONTRAST;
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every %s text colour has a contrast of 4.5 on its backgrounds', (themeName, colors) => {
  expect(
    TEXT_PAIRS.filter(([foreground, background]) => !hasEnoughContrast(colors[foreground], colors[background])),
  ).toEqual([]);
});

test('an initial has a contrast of 4.5 on every avatar colour', () => {
  expect(AVATAR_COLORS.filter((color) => !hasEnoughContrast(color, LIGHT_COLORS.onColor))).toEqual([]);
});
