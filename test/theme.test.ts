import { themes } from '@/theme';

const TONES = ['primary', 'pee', 'poop', 'accident', 'night', 'star', 'danger'];
const NEUTRAL_FILLS = ['background', 'surface', 'surfaceMuted'];

function listPairs(textColors, fills) {
  return textColors.flatMap((textColor) => fills.map((fill) => [textColor, fill]));
}

/** The relative luminance of WCAG 2, for an opaque `#RRGGBB` color. */
function calculateLuminance(color) {
  const [red, green, blue] = /^#(\w\w)(\w\w)(\w\w)$/
    .exec(color)
    .slice(1)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('calculateContrast of %s on white is %d', (color, expected) => {
  expect(calculateContrast(color, '#FFFFFF')).toBeCloseTo(expected);
});

describe.each(Object.values(themes))('the $scheme theme', ({ colors, softColors }) => {
  test.each([
    ...listPairs(['text', 'textMuted', ...TONES], NEUTRAL_FILLS),
    ...listPairs(['onPrimary'], ['primary', 'danger']),
    ...listPairs(['onHero'], ['heroStart', 'heroEnd']),
    ...listPairs(['onSnackbar', 'snackbarAction'], ['snackbar']),
    ['onGold', 'gold'],
  ])('has a contrast of at least 4.5 for %s on %s', (textColor, fill) => {
    expect(calculateContrast(colors[textColor], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(listPairs(['text', 'textMuted', 'primary'], TONES))(
    'has a contrast of at least 4.5 for %s on the soft %s fill',
    (textColor, tone) => {
      expect(calculateContrast(colors[textColor], softColors[tone])).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(TONES)('has a contrast of at least 5.0 for %s on its soft fill', (tone) => {
    expect(calculateContrast(colors[tone], softColors[tone])).toBeGreaterThanOrEqual(5);
  });
});
