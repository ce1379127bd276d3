import { StyleSheet } from 'react-native';

/** Each weight is its own family: the one naming that iOS and Android share. */
export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  tag: 'JetBrainsMono-Medium',
};

export const typography = StyleSheet.create({
  largeTitle: {
    fontFamily: FONTS.bold,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: FONTS.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.2,
  },
  strong: {
    fontFamily: FONTS.semiBold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  body: {
    fontFamily: FONTS.regular,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  label: {
    fontFamily: FONTS.semiBold,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.1,
  },
  detail: {
    fontFamily: FONTS.regular,
    fontSize: 14,
    lineHeight: 19,
    letterSpacing: -0.1,
  },
  footnote: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  header: {
    fontFamily: FONTS.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  chip: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: FONTS.regular,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: -0.1,
  },
});
