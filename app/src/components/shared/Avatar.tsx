import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorRole, radius, useColors } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const FILLS = ['accentFill', 'blueFill', 'greenFill', 'amberFill'] as const;

interface Props {
  size?: number;
  /** Gives the initial and, unless `fill` is set, a colour that stays with the name. */
  name?: string;
  icon?: IconName;
  fill?: ColorRole;
}

export function Avatar({ size = 52, name = '', icon, fill }: Props): ReactNode {
  const letters = Array.from(name);
  const sum = letters.reduce((total, letter) => total + (letter.codePointAt(0) ?? 0), 0);
  const backgroundColor = useColors()[fill ?? FILLS[sum % FILLS.length] ?? 'accentFill'];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {icon ? (
        <Icon name={icon} size={size * 0.45} color="onFill" />
      ) : (
        <AppText
          variant="heading"
          color="onFill"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {letters[0]?.toUpperCase()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
