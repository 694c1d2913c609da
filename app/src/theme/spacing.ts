export const spacing = { xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 32 } as const;

export const sizes = {
  touch: 44,
  button: 52,
  header: 56,
  tabBar: 68,
  /** Where a list row's text, and so its hairline, starts beside a full-size avatar. */
  rowTextInset: 82,
  /** The widest that the app grows in a browser or on a tablet. */
  column: 480,
} as const;
