import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { spacing } from '../../theme';
import { KeyboardAwareScrollView } from './keyboard';

interface Props {
  ref?: Ref<ScrollView>;
  /** Stays in reach beneath the column, however long that is. */
  dock?: ReactNode;
}

/** A screen's scrolling column of cards, clear of the keyboard, the tab bar and the home bar. */
export function ScrollBody({ ref, dock, children }: PropsWithChildren<Props>): ReactNode {
  const clearance = useBottomClearance();
  const paddingBottom = (dock ? 0 : clearance) + spacing.l;
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref as never}
        tabIndex={0}
        bottomOffset={spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.body, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {dock && <View style={[styles.dock, { marginBottom: clearance }]}>{dock}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: spacing.m, paddingHorizontal: spacing.l, paddingTop: spacing.xs },
  dock: { gap: spacing.s, paddingHorizontal: spacing.l, paddingVertical: spacing.s },
});
