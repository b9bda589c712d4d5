import type {TextStyle} from 'react-native';

export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 16} as const;

export const radii = {
  badge: 6,
  input: 12,
  button: 16,
  card: 20,
  sheet: 24,
  bar: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  mainButton: 56,
  floatingButton: 60,
  /** Keeps forms and lists readable on tablets. */
  maxContentWidth: 640,
} as const;

// Each weight is its own family: the name is the file name on Android and the PostScript name on iOS.
export const fonts = {regular: 'Lato-Regular', bold: 'Lato-Bold', black: 'Lato-Black'} as const;

export const typography = {
  display: {fontFamily: fonts.black, fontSize: 34, lineHeight: 40, letterSpacing: -0.6},
  pageTitle: {fontFamily: fonts.black, fontSize: 26, lineHeight: 32, letterSpacing: -0.5},
  barTitle: {fontFamily: fonts.black, fontSize: 20, lineHeight: 25, letterSpacing: -0.3},
  sectionTitle: {fontFamily: fonts.black, fontSize: 18, lineHeight: 23, letterSpacing: -0.2},
  cardTitle: {fontFamily: fonts.black, fontSize: 16, lineHeight: 21},
  value: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 22},
  bodyLarge: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 23},
  label: {fontFamily: fonts.black, fontSize: 14, lineHeight: 19},
  bodyStrong: {fontFamily: fonts.bold, fontSize: 14, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  captionStrong: {fontFamily: fonts.bold, fontSize: 12, lineHeight: 16},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: fonts.black,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  // No lineHeight: iOS misplaces the text of a single-line TextInput that has one.
  input: {fontFamily: fonts.regular, fontSize: 16},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
