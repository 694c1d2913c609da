import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { motion } from '../../theme';

interface Props {
  /** Its place among siblings that enter together. */
  order?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades and rises into place when it first appears. */
export function Entrance({ order = 0, style, children }: PropsWithChildren<Props>): ReactNode {
  const isStill = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isStill ? 1 : 0));
  const [delay] = useState(Math.min(order, motion.lastStaggered) * motion.staggerMs);

  useEffect(() => {
    const entering = Animated.timing(progress, { ...motion.timing, toValue: 1, delay });
    entering.start();
    return () => entering.stop();
  }, [progress, delay]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [motion.rise, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
