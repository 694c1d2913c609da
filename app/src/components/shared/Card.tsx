import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, spacing, themedStyles } from '../../theme';
import { AppText } from './AppText';

interface Props extends ViewProps {
  title?: string;
  /** For rows that bring their own padding. */
  isFlush?: boolean;
}

export function Card({ title, isFlush, style, children, ...view }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View {...view} style={[styles.card, isFlush ? styles.flush : styles.padded, style]}>
      {title && (
        <AppText variant="heading" level={2}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card },
  padded: { padding: spacing.l, gap: spacing.m },
  flush: { overflow: 'hidden' },
}));
