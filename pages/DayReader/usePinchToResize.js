import {useContext, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useStore} from 'react-redux';
import {
  chooseSettings,
  selectTextSize,
} from '../../data/state/settingsSlice.js';
import {pinchedTextSize} from '../../logic/textSize.js';
import {TextSizeContext} from '../../styles/typography.js';

/** Resizes the text live around the point between the fingers, and stores the size at the end. */
export function usePinchToResize({scroller, place, onStart}) {
  const store = useStore();
  const storedSize = useContext(TextSizeContext);
  const [liveSize, setLiveSize] = useState(null);

  const pinch = useMemo(() => {
    const grip = {y: 0};
    return Gesture.Pinch()
      .simultaneousWithExternalGesture(scroller.view)
      .runOnJS(true)
      .onTouchesDown(({allTouches}) => {
        grip.y = (allTouches[0].y + allTouches.at(-1).y) / 2;
      })
      .onStart(() => {
        onStart();
        grip.spot = place.spotAt(grip.y);
        grip.from = grip.size = selectTextSize(store.getState());
        setLiveSize(grip.size);
      })
      .onUpdate(({scale}) => {
        const size = pinchedTextSize(grip.from, scale);
        if (size !== grip.size) {
          grip.size = size;
          place.hold(grip.spot, grip.y);
          setLiveSize(size);
        }
      })
      .onEnd(() => {
        store.dispatch(chooseSettings({textSizePt: grip.size}));
        setLiveSize(null);
      });
  }, [onStart, place, scroller, store]);

  const textSize = liveSize ?? storedSize;
  const laidOutSize = useRef(textSize);
  useLayoutEffect(() => {
    // The size also changes from Settings, with no pinch to say which spot to hold.
    if (laidOutSize.current !== textSize) {
      laidOutSize.current = textSize;
      place.holdTop();
    }
  }, [place, textSize]);

  return {pinch, textSize, isPinching: liveSize !== null};
}
