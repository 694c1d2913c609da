import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Calls `onBack` when a browser moves through its history. A phone has none. */
export function useBrowserBack(onBack: () => void): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (): void => handle();
    window.addEventListener('popstate', listener);
    return () => window.removeEventListener('popstate', listener);
  }, []);
}
