import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, pill: 999 } as const;
export const GUTTER = SPACING.lg;
export const MIN_TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;
export const DISABLED_OPACITY = 0.5;
export const TAB_BAR = { height: 66, bottomMargin: 12 } as const;

/** At large text sizes, moves a row's trailing figure below its text instead of narrowing it. */
export const WRAPPING_ROW = {
  row: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  text: { minWidth: '50%' },
} as const;

export const SHADOWS = {
  card: { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.04)' },
  raised: { boxShadow: '0 6px 18px rgba(15, 23, 42, 0.14)' },
} as const;

/** Fills for hero cards, the same in both themes. Text on them is `onHero` or `onHeroSecondary`. */
export const GRADIENTS = {
  slate: ['#2A3E63', '#19243F'],
  blue: ['#2360E6', '#1D4ED8'],
  green: ['#047857', '#065F46'],
} as const;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPOGRAPHY = {
  hero: { fontFamily: FONTS.bold, fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  largeTitle: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  figure: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  cardTitle: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  bodyLarge: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  micro: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;
