import type {TextStyle} from 'react-native';

/** PostScript names. Android finds a font by its file's name, so they match. */
export const fonts = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  bold: 'Barlow-SemiBold',
  mono: 'RedHatMono-Medium',
} as const;

export const typography = {
  headline: {fontFamily: fonts.bold, fontSize: 28, lineHeight: 34},
  title: {fontFamily: fonts.bold, fontSize: 20, lineHeight: 26},
  heading: {fontFamily: fonts.bold, fontSize: 17, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 20},
  caption: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  clock: {
    fontFamily: fonts.medium,
    fontSize: 48,
    lineHeight: 56,
    fontVariant: ['tabular-nums'],
  },
  monoSmall: {fontFamily: fonts.mono, fontSize: 13, lineHeight: 18},
  mono: {fontFamily: fonts.mono, fontSize: 16, lineHeight: 24},
  monoLarge: {fontFamily: fonts.mono, fontSize: 20, lineHeight: 28},
} satisfies Record<string, TextStyle>;
