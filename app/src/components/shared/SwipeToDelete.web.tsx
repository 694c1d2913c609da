import { lazy, type ReactNode, Suspense } from 'react';
import type { SwipeRowProps } from './SwipeRow';

const StillRow = ({ children }: SwipeRowProps): ReactNode => children;

// The gesture libraries are a third of the script, so they load on first use. Offline, rows just don't swipe.
const SwipeRow = lazy(() => import('./SwipeRow').catch(() => ({ default: StillRow })));

export function SwipeToDelete(props: SwipeRowProps): ReactNode {
  return (
    <Suspense fallback={props.children}>
      <SwipeRow {...props} />
    </Suspense>
  );
}
