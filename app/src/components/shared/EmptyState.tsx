import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
}

/** Children are the action that gets the user out of it. */
export function EmptyState({ icon, title, text, children }: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} color="accent" />
      </View>
      <AppText variant="heading" isCentred>
        {title}
      </AppText>
      {text && (
        <AppText color="secondary" isCentred>
          {text}
        </AppText>
      )}
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xxl,
  },
  disc: {
    width: 64,
    height: 64,
    marginBottom: spacing.m,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  action: { marginTop: spacing.l, gap: spacing.s },
}));
