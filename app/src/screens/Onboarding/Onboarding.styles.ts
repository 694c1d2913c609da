import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingTop: spacing.xl, paddingBottom: spacing.s },
});
