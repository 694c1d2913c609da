import type { PropsWithChildren, ReactNode } from 'react';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { spacing } from '../../theme';
import { KeyboardAvoidingView, useIsKeyboardOpen } from '../shared/keyboard';
import { Column } from '../shared/Layout';

/** Holds `dock` under the messages, above the keyboard or else the tab bar and home bar. */
export function ChatFrame({ dock, children }: PropsWithChildren<{ dock: ReactNode }>): ReactNode {
  const clearance = useBottomClearance();
  const paddingBottom = (useIsKeyboardOpen() ? 0 : clearance) + spacing.s;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
      <Column gap="s" style={{ paddingHorizontal: spacing.l, paddingTop: spacing.xs, paddingBottom }}>
        {dock}
      </Column>
    </KeyboardAvoidingView>
  );
}
