const REGULAR = 'Inter_400Regular';
const MEDIUM = 'Inter_500Medium';
const SEMIBOLD = 'Inter_600SemiBold';

export const typography = {
  tabHeading: { fontFamily: SEMIBOLD, fontSize: 26, lineHeight: 34 },
  display: { fontFamily: SEMIBOLD, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: SEMIBOLD, fontSize: 18, lineHeight: 26 },
  heading: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: MEDIUM, fontSize: 16, lineHeight: 24 },
  // Fields use this too: below 16, iOS Safari zooms in on focus.
  message: { fontFamily: REGULAR, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: REGULAR, fontSize: 14, lineHeight: 22 },
  strong: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 20 },
  tag: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: MEDIUM, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof typography;
