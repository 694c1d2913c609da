import { radius, spacing, themedStyles } from '../../theme';

export const useStyles = themedStyles((colors) => ({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 360 },
  closeBar: { alignItems: 'flex-start', padding: spacing.xs },
  hero: { alignItems: 'center', gap: spacing.s, paddingBottom: spacing.xs },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: 60,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  selectedPlan: { borderColor: colors.accentFill },
}));
