import { BACKDROP_COLORS } from './backdrop';
import { CARD_STATES } from './cards';
import { type ColorName, DARK_COLORS, LIGHT_COLORS, TONES } from './colors';
import { MAP_COLORS, PIN_COLORS } from './map';
import { GRADIENTS } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** Relative luminance, as WCAG 2.2 defines it. */
function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function calculateContrast(first: string, second: string) {
  const luminances = [first, second].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function listPairs(foregrounds: readonly ColorName[], fills: ColorName[]) {
  return foregrounds.flatMap((foreground) => fills.map((fill) => [foreground, fill] as const));
}

const TINTS = TONES.map((tone) => `${tone}Tint` as const);
const TEXT_PAIRS = [
  ...listPairs(['text', 'textSecondary'], ['background', 'surface', 'raised', 'muted', ...TINTS]),
  ...listPairs(['textHint', ...TONES], ['background', 'surface']),
  ...TONES.flatMap((tone) => listPairs([tone], [`${tone}Tint`])),
  ...listPairs(['success', 'danger'], ['muted']),
  ...listPairs(['warning'], ['accentTint']),
  ...listPairs(['onPrimary'], ['primary']),
  ...listPairs(['onFill'], ['accentFill', 'dangerFill']),
];

it('measures black on white as 21', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_, colors) => {
  it.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (text, fill) => {
    expect(calculateContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('control outlines meet WCAG AA', () => {
    const contrast = calculateContrast(colors.controlBorder, colors.surface);
    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});

const HERO_FILLS = new Set([
  ...Object.values(GRADIENTS).flat(),
  ...Object.values(CARD_STATES).flatMap(({ gradient }) => gradient),
  BACKDROP_COLORS.skyTop,
  BACKDROP_COLORS.skyMiddle,
  MAP_COLORS.panel,
]);

it.each([
  ...[...HERO_FILLS].map((fill) => [LIGHT_COLORS.onHeroSecondary, fill]),
  ...[MAP_COLORS.selected, MAP_COLORS.routeCasing].map((fill) => [LIGHT_COLORS.onHero, fill]),
  ...Object.values(PIN_COLORS).map(({ text, fill }) => [text, fill]),
  [MAP_COLORS.text, MAP_COLORS.clusterCount],
  [MAP_COLORS.roadLabel, MAP_COLORS.land],
  [MAP_COLORS.townLabel, MAP_COLORS.land],
])('in both themes, %s on %s meets WCAG AA', (text, fill) => {
  expect(calculateContrast(text, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
