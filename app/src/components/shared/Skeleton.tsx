import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type DimensionValue, Easing, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { motion, radius, spacing, themedStyles } from '../../theme';

const PULSE_MS = 1200;

/** Pulsing bars of the given widths, in place of text that is on its way. */
export function Skeleton({ widths = ['60%', '90%'] }: { widths?: DimensionValue[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStill = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isStill) return;
    const beat = { ...motion.timing, toValue: 1, duration: PULSE_MS, easing: Easing.linear };
    const pulse = Animated.loop(Animated.timing(phase, beat));
    pulse.start();
    return () => pulse.stop();
  }, [phase, isStill]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.4, 1] });
  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={[styles.bars, { opacity }]}>
      {widths.map((width, index) => (
        <View key={index} style={[styles.bar, { width }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  bars: { gap: spacing.m },
  bar: { height: 16, borderRadius: radius.control, backgroundColor: colors.hairline },
}));
