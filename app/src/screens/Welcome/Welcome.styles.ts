import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.m, padding: spacing.xl },
  logo: { width: 100, height: 100, marginBottom: spacing.s },
  appleButton: { height: sizes.button },
});
