import { useEffect, useState } from 'react';
import type { StoredState } from '../../../services/storedState';

/** True once the store has read what the device held. */
export function useRestored({ restored }: Pick<StoredState<unknown>, 'restored'>): boolean {
  const [isRestored, setRestored] = useState(false);
  useEffect(() => {
    void restored.then(() => setRestored(true));
  }, [restored]);
  return isRestored;
}
