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
    const now = {};
    return Gesture.Pinch()
      .simultaneousWithExternalGesture(scroller.view)
      .runOnJS(true)
      .onStart(({focalY}) => {
        onStart();
        const size = selectTextSize(store.getState());
        Object.assign(now, {
          from: size,
          size,
          y: focalY,
          spot: place.spotAt(focalY),
        });
        setLiveSize(size);
      })
      .onUpdate(({scale}) => {
        const size = pinchedTextSize(now.from, scale);
        if (size !== now.size) {
          now.size = size;
          place.hold(now.spot, now.y);
          setLiveSize(size);
        }
      })
      .onEnd(() => {
        store.dispatch(chooseSettings({textSizePt: now.size}));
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
