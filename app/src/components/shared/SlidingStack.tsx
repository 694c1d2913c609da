import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { motion } from '../../theme';

interface SlotProps {
  /** The keys of the slots above this one. */
  above: string[];
  heightOf: (keys: string[]) => number;
  onHeight: (height: number) => void;
  children: ReactNode;
}

function Slot({ above, heightOf, onHeight, children }: SlotProps): ReactNode {
  const isStill = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(0));
  const before = useRef(above);

  useLayoutEffect(() => {
    const moved = before.current.length !== above.length;
    const distance = heightOf(before.current) - heightOf(above);
    before.current = above;
    if (!moved || isStill) return;
    translateY.setValue(distance);
    Animated.timing(translateY, { ...motion.timing, toValue: 0 }).start();
  });

  return (
    <Animated.View
      onLayout={(event) => onHeight(event.nativeEvent.layout.height)}
      style={{ transform: [{ translateY }] }}
    >
      {children}
    </Animated.View>
  );
}

interface Props {
  order: string[];
  /** The gap that the parent leaves between them. */
  gap: number;
  renderItem: (key: string) => ReactNode;
}

/** Items that slide to their new places when `order` changes, instead of jumping. */
export function SlidingStack({ order, gap, renderItem }: Props): ReactNode {
  const [heights] = useState(() => new Map<string, number>());
  const heightOf = (keys: string[]): number =>
    keys.reduce((total, key) => total + (heights.get(key) ?? 0) + gap, 0);
  return order.map((key, index) => (
    <Slot
      key={key}
      above={order.slice(0, index)}
      heightOf={heightOf}
      onHeight={(height) => heights.set(key, height)}
    >
      {renderItem(key)}
    </Slot>
  ));
}
