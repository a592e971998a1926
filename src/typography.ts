import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
  serif: 'Fraunces_600SemiBold',
} as const;

const { regular, medium, bold, serif } = fontFamilies;

export const textPresets = {
  numeral: { fontFamily: serif, fontSize: 50, lineHeight: 56 },
  display: { fontFamily: serif, fontSize: 31, lineHeight: 38, letterSpacing: -0.4 },
  title: { fontFamily: serif, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  say: { fontFamily: serif, fontSize: 25, lineHeight: 32 },
  heading: { fontFamily: serif, fontSize: 22, lineHeight: 27 },
  section: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  script: { fontFamily: regular, fontSize: 18, lineHeight: 25 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  smallMedium: { fontFamily: medium, fontSize: 14, lineHeight: 18 },
  smallBold: { fontFamily: bold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: medium, fontSize: 12, lineHeight: 15 },
  tinyBold: { fontFamily: bold, fontSize: 12, lineHeight: 15 },
  eyebrow: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextPreset = keyof typeof textPresets;

export const MAX_FONT_SCALE = 2;
/** For text in an area that must stay on screen whole, such as a bar or a dialog. */
export const MAX_COMPACT_FONT_SCALE = 1.35;
/** The size at which a long word still fits on a 320-point screen. */
const MAX_SCALED_FONT_SIZE = 38;

/** Body text scales to 200%. Headings start larger and scale less, as the system's own do. */
export function getMaxFontScale(preset: TextPreset): number {
  return Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / textPresets[preset].fontSize));
}
