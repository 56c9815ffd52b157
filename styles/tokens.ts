import type { TextStyle } from 'react-native';
import type { ColorName } from '../theme';

export const spacing = { tiny: 4, small: 8, medium: 12, page: 16, large: 24 };

export const radii = { control: 10, card: 14, sheet: 20, pill: 999 };

export const sizes = {
  touchTarget: 44,
  mainButton: 50,
  portraitContentWidth: 640,
  landscapeContentWidth: 960,
  twoPaneWindowWidth: 700,
};

/** Each file is named after its PostScript name, so both platforms resolve the same family. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  heading: 'Manrope-Bold',
  figure: 'Manrope-ExtraBold',
};

export const textStyles = {
  screenTitle: { fontFamily: fonts.heading, fontSize: 22, lineHeight: 30 },
  pushedTitle: { fontFamily: fonts.heading, fontSize: 18, lineHeight: 24 },
  sectionTitle: { fontFamily: fonts.heading, fontSize: 15, lineHeight: 20 },
  metric: { fontFamily: fonts.figure, fontSize: 20, lineHeight: 27, fontVariant: ['tabular-nums'] },
  headline: {
    fontFamily: fonts.figure,
    fontSize: 34,
    lineHeight: 44,
    fontVariant: ['tabular-nums'],
  },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  amount: {
    fontFamily: fonts.semiBold,
    fontSize: 15,
    lineHeight: 21,
    fontVariant: ['tabular-nums'],
  },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  input: { fontFamily: fonts.regular, fontSize: 17 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** How far text follows the phone's text size. Large styles grow less, and so do chart labels. */
export const maxFontScales = { body: 2, title: 1.5, headline: 1.3, compact: 1.3 };

/** The foreground and background of a badge, notice or icon tile. */
export const tones = {
  neutral: { foreground: 'muted', background: 'inputFill' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
