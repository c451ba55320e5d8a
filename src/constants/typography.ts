import type { TextStyle } from 'react-native';

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  measurement: 'BarlowSemiCondensed_600SemiBold',
} as const;

export const MAX_FONT_SCALE = 1.5;

/** The line height that both typefaces have by themselves, as a multiple of the font size. */
export const NATURAL_LINE_HEIGHT_RATIO = 1.2;

/** Returns the style of a number set in the measurement typeface at `fontSize` points. */
export function createMeasurementStyle(fontSize: number): TextStyle {
  return {
    fontFamily: FONTS.measurement,
    fontSize,
    lineHeight: Math.round(fontSize * NATURAL_LINE_HEIGHT_RATIO),
    fontVariant: ['tabular-nums'],
  };
}

export const TEXT_VARIANTS = {
  largeTitle: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.semiBold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  headline: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  footnote: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  footnoteStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  measurementTiny: createMeasurementStyle(14),
  measurementSmall: createMeasurementStyle(17),
  measurement: createMeasurementStyle(21),
  measurementLarge: createMeasurementStyle(26),
  measurementHero: createMeasurementStyle(48),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
