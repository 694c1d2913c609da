import { StyleSheet, useColorScheme } from 'react-native';
import { type Palette, palettes } from './colors';

export { type ColorRole, type Tone, tones } from './colors';
export { elevation } from './elevation';
export { motion } from './motion';
export { radius } from './radius';
export { sizes, spacing } from './spacing';
export { type TextVariant, typography } from './typography';

export function useScheme(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Palette {
  return palettes[useScheme()];
}

/** Builds a style sheet once for each scheme and returns the hook that picks between them. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Palette) => Sheet,
): () => Sheet {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
