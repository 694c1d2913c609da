import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles, useColors } from '../../theme';

export const SCORE_BAR_HEIGHT = 6;

interface Props {
  /** From 0 to 100. */
  value: number;
  label: string;
}

export function ScoreBar({ value, label }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      accessible
      role="meter"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      style={styles.track}
    >
      <LinearGradient
        colors={[colors.accentFill, colors.accentFillEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.fill, { width: `${value}%` }]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: SCORE_BAR_HEIGHT, borderRadius: radius.pill, backgroundColor: colors.hairline },
  fill: { height: '100%', borderRadius: radius.pill },
}));
