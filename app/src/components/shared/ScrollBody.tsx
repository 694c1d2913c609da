import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { spacing } from '../../theme';
import { KeyboardAwareScrollView } from './keyboard';

interface Props {
  ref?: Ref<ScrollView>;
  /** Something beneath it already keeps clear of the screen's foot. */
  isDocked?: boolean;
}

/** A screen's scrolling column of cards, clear of the keyboard, the tab bar and the home bar. */
export function ScrollBody({ ref, isDocked, children }: PropsWithChildren<Props>): ReactNode {
  const clearance = useBottomClearance();
  const paddingBottom = (isDocked ? 0 : clearance) + spacing.l;
  return (
    <KeyboardAwareScrollView
      ref={ref as never}
      tabIndex={0}
      bottomOffset={spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: spacing.m, paddingHorizontal: spacing.l, paddingTop: spacing.xs },
});
