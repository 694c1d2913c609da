import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, type Tone, tones, useColors } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface Props {
  tone: Tone;
  icon: IconName;
  title?: string;
  text?: string | null;
  action?: ComponentProps<typeof Button>;
}

/** A tinted card for something that the user should read before going on. */
export function Notice({ tone, icon, title, text, action, children }: PropsWithChildren<Props>): ReactNode {
  const { ink, tint } = tones[tone];
  const colors = useColors();
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[tone === 'neutral' ? 'surface' : tint] }]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={18} color={ink} />
      </View>
      <Column fills gap="xs">
        {title && (
          <AppText variant="strong" color={ink}>
            {title}
          </AppText>
        )}
        {text ? <AppText>{text}</AppText> : null}
        {children}
        {action && (
          <View style={styles.action}>
            <Button isSmall {...action} />
          </View>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.m, padding: spacing.l, borderRadius: radius.card },
  icon: { paddingTop: spacing.xxs },
  action: { alignItems: 'flex-start', marginTop: spacing.s },
});
