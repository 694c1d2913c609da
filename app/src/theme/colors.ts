// Every text colour reaches WCAG AA on the page, the surface, the muted fill and its own tint.
const light = {
  page: '#F3F3F3',
  surface: '#FFFFFF',
  muted: '#EEEEEE',
  hairline: '#E7E7E7',
  outline: '#858585',
  scrim: 'rgba(0, 0, 0, 0.5)',

  text: 'rgba(0, 0, 0, 0.9)',
  secondary: 'rgba(0, 0, 0, 0.6)',
  placeholder: 'rgba(0, 0, 0, 0.56)',

  accentFill: '#7C57FF',
  accentFillEnd: '#5D3FD3',
  onFill: '#FFFFFF',
  toastFill: '#242424',
  blueFill: '#2F6FBF',
  greenFill: '#047857',
  amberFill: '#B45309',
  redFill: '#B91C1C',

  accent: '#5D3FD3',
  accentTint: '#E5E5FF',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#181818',
  surface: '#242424',
  muted: '#2C2C2C',
  hairline: '#333333',
  outline: '#7A7A7A',
  scrim: 'rgba(0, 0, 0, 0.7)',

  text: '#FFFFFF',
  secondary: 'rgba(255, 255, 255, 0.62)',
  placeholder: 'rgba(255, 255, 255, 0.5)',

  accentFillEnd: '#6A4DFF',
  toastFill: '#FFFFFF',

  accent: '#A78FFF',
  accentTint: '#332B57',
  error: '#F87171',
  errorTint: '#3D1F1F',
  success: '#34D399',
  successTint: '#14352A',
  warning: '#FBBF24',
  warningTint: '#3A2E12',
};

export const palettes = { light, dark };

/** A text colour and the tint that goes behind it. */
export const tones = {
  neutral: { ink: 'secondary', tint: 'muted' },
  accent: { ink: 'accent', tint: 'accentTint' },
  success: { ink: 'success', tint: 'successTint' },
  warning: { ink: 'warning', tint: 'warningTint' },
  error: { ink: 'error', tint: 'errorTint' },
} as const satisfies Record<string, { ink: ColorRole; tint: ColorRole }>;

export type Tone = keyof typeof tones;
