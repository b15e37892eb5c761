import {useContext} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {COLUMN, SPACE} from '../../styles/metrics.js';
import {TextSizeContext} from '../../styles/typography.js';

/** Returns the text column's `width`, the window's `height` and the current `fontSize`. */
export function useTextViewport() {
  const frame = useSafeAreaFrame();
  return {
    width: Math.min(frame.width, COLUMN.maxWidth) - 2 * SPACE.xl,
    height: frame.height,
    fontSize: useContext(TextSizeContext),
  };
}
