import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

export const FONTS = {
  serif: 'Literata-Regular',
  serifItalic: 'Literata-Italic',
  serifBold: 'Literata-SemiBold',
  sans: 'Figtree-Regular',
  sansBold: 'Figtree-SemiBold',
};

/** The width of a space in Literata, as a share of the font size. */
export const SERIF_SPACE = 0.2;

const face = (fontFamily, fontSize, leading) => ({
  fontFamily,
  fontSize: Math.round(fontSize),
  lineHeight: Math.round(fontSize * leading),
});

/** Interface styles keep their size; reading styles follow the reader's text size. */
const createTypeScale = size =>
  StyleSheet.create({
    display: face(FONTS.serifBold, 25, 1.3),
    headline: face(FONTS.serifBold, 21, 1.3),
    title: face(FONTS.serifBold, 18, 1.3),
    bar: face(FONTS.sansBold, 19, 1.25),
    label: face(FONTS.sansBold, 16, 1.3),
    plain: face(FONTS.sans, 16, 1.4),
    detail: face(FONTS.sans, 14, 1.4),
    eyebrow: {
      ...face(FONTS.sansBold, 12, 1.5),
      letterSpacing: 1,
      textTransform: 'uppercase',
    },
    reading: face(FONTS.serif, size, 1.6),
    readingItalic: face(FONTS.serifItalic, size, 1.6),
    readingTitle: face(FONTS.serifBold, Math.max(25, size * 1.1), 1.3),
    readingHeading: face(FONTS.serifBold, size + 2, 1.4),
    readingSmall: face(FONTS.serif, size * 0.88, 1.5),
    question: face(FONTS.serifBold, size, 1.5),
    answer: face(FONTS.sans, size * 0.95, 1.45),
    verseNumber: {
      fontFamily: FONTS.serifBold,
      fontSize: Math.round(size * 0.8),
    },
  });

const typeScales = {};

export const TextSizeContext = createContext(17);

export function useTypeScale() {
  const size = useContext(TextSizeContext);
  typeScales[size] ??= createTypeScale(size);
  return typeScales[size];
}
