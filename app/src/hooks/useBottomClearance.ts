import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';

/** The gap under whatever floats at the foot of the screen. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.s);
}

/** How much of the screen's foot is covered by the home bar and, on a tab, the floating tab bar. */
export function useBottomClearance(): number {
  const isOnTab = use(BottomTabBarHeightContext) !== undefined;
  return useBottomInset() + (isOnTab ? sizes.tabBar : 0);
}
