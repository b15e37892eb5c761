import {useMemo, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';

const LONG_PRESS_MS = 400;
// Longer than a tap or the start of a scroll, and early enough to measure before the press counts.
const LINGER_MS = 150;

/** The press-and-drag that selects in a block, and whether a finger is lingering on it. */
export function useLongPress(selection, block) {
  const [isLingering, setLingering] = useState(false);
  const shownBlock = useRef(block);
  shownBlock.current = block;

  const gesture = useMemo(() => {
    const linger = {};
    return Gesture.Pan()
      .activateAfterLongPress(LONG_PRESS_MS)
      .maxPointers(1)
      .runOnJS(true)
      .onBegin(() => {
        linger.timer = setTimeout(() => setLingering(true), LINGER_MS);
      })
      .onStart(touch => {
        Keyboard.dismiss();
        selection.press(shownBlock.current, touch);
      })
      .onUpdate(selection.move)
      .onEnd(selection.letGo)
      .onFinalize(() => {
        clearTimeout(linger.timer);
        setLingering(false);
      });
  }, [selection]);

  return {gesture, isLingering};
}
