import { useRef, useState } from 'react';
import type { ViewProps } from 'react-native';

/** Long enough after a touch for a second tap to land where it was aimed. */
const LINGER_MS = 700;

interface SettlingOrder {
  order: string[];
  touchHandlers: Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;
}

/** Keeps cards in the order they arrived for as long as a thumb is on them, then lets them take their ranks. */
export function useSettlingOrder(keys: string[], isArriving: boolean): SettlingOrder {
  const [arrived, setArrived] = useState<string[]>([]);
  const [isTouched, setTouched] = useState(false);
  const release = useRef<ReturnType<typeof setTimeout>>(undefined);

  if (isArriving && arrived.join('\n') !== keys.join('\n')) setArrived(keys);
  if (!isArriving && !isTouched && arrived.length > 0) setArrived([]);

  function onTouchEnd(): void {
    clearTimeout(release.current);
    release.current = setTimeout(() => setTouched(false), LINGER_MS);
  }
  function onTouchStart(): void {
    clearTimeout(release.current);
    setTouched(true);
  }

  const held = arrived.filter((key) => keys.includes(key));
  return {
    order: [...held, ...keys.filter((key) => !held.includes(key))],
    touchHandlers: { onTouchStart, onTouchEnd, onTouchCancel: onTouchEnd },
  };
}
