import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const DISC_SIZE = 40;
/** Hairlines start where the text does. */
export const TEXT_INSET = spacing.l + DISC_SIZE + 14;

export const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
  name: { marginTop: spacing.s },
  account: { marginBottom: spacing.xs },
});
