import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorRole, radius, sizes, spacing, useColors } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ink: 'onFill', fill: 'accentFill' },
  tinted: { ink: 'accent', fill: 'accentTint' },
  plain: { ink: 'accent', fill: null },
  quiet: { ink: 'secondary', fill: null },
  danger: { ink: 'onFill', fill: 'redFill' },
} satisfies Record<string, { ink: ColorRole; fill: ColorRole | null }>;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** For the actions inside a card. */
  isSmall?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  isSmall,
  isBusy,
  disabled,
}: Props): ReactNode {
  const colors = useColors();
  const { ink, fill } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall ? styles.small : styles.large,
        fill ? { backgroundColor: colors[fill] } : styles.bare,
      ]}
    >
      {kind === 'primary' && (
        <LinearGradient
          colors={[colors.accentFill, colors.accentFillEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Row style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={isSmall ? 16 : 18} color={ink} />}
        <AppText variant={isSmall ? 'strong' : 'heading'} color={ink} isCentred>
          {label}
        </AppText>
      </Row>
      {isBusy && <ActivityIndicator aria-hidden color={colors[ink]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.control, overflow: 'hidden', paddingVertical: spacing.xs },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.l },
  small: { paddingHorizontal: spacing.m },
  bare: { paddingHorizontal: spacing.s },
  content: { justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
});
