import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import type { TextStyle } from 'react-native';

import { sumValues } from '@/domain/collections';

/** Each weight is its own family. With `fontWeight`, Android would fall back to the system font. */
export const FONT_SOURCES = {
  BarlowCondensed_600SemiBold,
  BarlowCondensed_700Bold,
  Manrope_500Medium,
  Manrope_700Bold,
  Manrope_800ExtraBold,
};

interface VariantStyle extends TextStyle {
  fontFamily: keyof typeof FONT_SOURCES;
  fontSize: number;
  lineHeightRatio: number;
}

const TEXT_VARIANTS = {
  title: { fontFamily: 'BarlowCondensed_700Bold', fontSize: 40, lineHeightRatio: 1.2 },
  heading: { fontFamily: 'BarlowCondensed_700Bold', fontSize: 28, lineHeightRatio: 1.2 },
  button: {
    fontFamily: 'BarlowCondensed_700Bold',
    fontSize: 22,
    lineHeightRatio: 1.2,
    letterSpacing: 0.5,
  },
  metric: {
    fontFamily: 'BarlowCondensed_600SemiBold',
    fontSize: 24,
    lineHeightRatio: 1.2,
    fontVariant: ['tabular-nums'],
  },
  rowTitle: { fontFamily: 'Manrope_700Bold', fontSize: 16, lineHeightRatio: 1.37 },
  strong: { fontFamily: 'Manrope_700Bold', fontSize: 14, lineHeightRatio: 1.37 },
  body: { fontFamily: 'Manrope_500Medium', fontSize: 14, lineHeightRatio: 1.45 },
  caption: { fontFamily: 'Manrope_500Medium', fontSize: 13, lineHeightRatio: 1.37 },
  badge: { fontFamily: 'Manrope_800ExtraBold', fontSize: 11, lineHeightRatio: 1.37 },
  label: {
    fontFamily: 'Manrope_800ExtraBold',
    fontSize: 11,
    lineHeightRatio: 1.37,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, VariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getTextStyle(variant: TextVariant, size?: number): TextStyle {
  const { lineHeightRatio, ...style } = TEXT_VARIANTS[variant];
  const fontSize = size ?? style.fontSize;
  return { ...style, fontSize, lineHeight: Math.round(fontSize * lineHeightRatio) };
}

/** A line height would misplace the text of a single-line input on iOS. */
export const INPUT_TEXT_STYLE: TextStyle = { fontFamily: 'Manrope_700Bold', fontSize: 16 };

export const TIME_INPUT_TEXT_STYLE: TextStyle = {
  fontFamily: 'BarlowCondensed_600SemiBold',
  fontSize: 34,
  fontVariant: ['tabular-nums'],
  minHeight: 60,
};

/** Upper estimates of Barlow Condensed character widths, as a fraction of the font size. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ .,:'’·iIjl]/, 0.26],
  [/[mwMW]/, 0.7],
  [/[a-z]/, 0.45],
  [/[\u0021-\u024F–]/, 0.51],
];
/** Other scripts and emoji use the system font. */
const FALLBACK_CHARACTER_WIDTH = 1;

function getCharacterWidth(character: string): number {
  return (
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FALLBACK_CHARACTER_WIDTH
  );
}

/** Returns the size, at most `maxSize`, at which `text` in a condensed variant fits `width`. */
export function fitFontSize(text: string, width: number, maxSize: number): number {
  return Math.min(maxSize, width / sumValues(Array.from(text, getCharacterWidth)));
}

/** Returns the size, at most `maxSize`, at which each of `texts` fits `width`. */
export function fitCommonFontSize(texts: string[], width: number, maxSize: number): number {
  return Math.min(maxSize, ...texts.map((text) => fitFontSize(text, width, maxSize)));
}
