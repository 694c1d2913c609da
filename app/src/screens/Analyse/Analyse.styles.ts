import { spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  turn: { flexDirection: 'row', alignItems: 'center' },
  myTurn: { flexDirection: 'row-reverse' },
  bubble: { flexShrink: 1, maxWidth: '85%' },
  /** Keeps Analyse in reach above the tab bar, however long the chat. */
  dock: {
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
    gap: spacing.s,
    backgroundColor: colors.page,
  },
}));
