import {useDeferredValue} from 'react';

/**
 * Renders the first `initialCount` elements of the array `children` immediately, and the rest in a
 * low-priority render. This repeats whenever `resetKey` changes.
 */
export function IncrementalList({initialCount, resetKey, children}) {
  const deferredKey = useDeferredValue(resetKey, null);
  return deferredKey === resetKey ? children : children.slice(0, initialCount);
}
