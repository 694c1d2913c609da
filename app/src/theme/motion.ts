import { Easing, Platform } from 'react-native';

export const motion = {
  /** Spread into `Animated.timing`. */
  timing: { duration: 320, easing: Easing.out(Easing.cubic), useNativeDriver: Platform.OS !== 'web' },
  rise: 12,
  staggerMs: 60,
  /** Rows past this one enter together, so that a long list is never slow to appear. */
  lastStaggered: 5,
} as const;
