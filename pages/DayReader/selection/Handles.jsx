import {useContext, useMemo, useRef} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {ScrollerContext} from '../../../components/layout/ScrollPage.jsx';
import {themedStyles} from '../../../styles/theme.js';
import {SelectionContext, useCurrentSelection} from './selection.js';

const TARGET = 44;
const KNOB = 16;
// Each target leans away from the selection, so that both can be held around a one-letter word.
const LEAN = 12;

/** How far below its line a handle can be touched. */
export const HANDLE_DROP = 32;

function Handle({end, box, isStart, origin}) {
  const styles = useStyles();
  const selection = useContext(SelectionContext);
  const scroller = useContext(ScrollerContext);
  const x = isStart ? box.left : box.right;
  const inward = isStart ? 1 : -1;
  const point = useRef(null);
  point.current = {x: x + inward, y: (box.top + box.bottom) / 2};

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .blocksExternalGesture(scroller.view)
        .runOnJS(true)
        .onBegin(touch => selection.grab(end, point.current, touch))
        .onUpdate(selection.move)
        .onFinalize(selection.letGo),
    [end, scroller, selection],
  );

  const lineHeight = box.bottom - box.top;
  const frame = {
    top: origin.y + box.top,
    left: origin.x + x - TARGET / 2 - inward * LEAN,
    height: lineHeight + HANDLE_DROP,
  };
  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        testID={`dayReader.handle.${isStart ? 'start' : 'end'}`}
        style={[styles.target, frame]}>
        <View
          style={[styles.stem, {height: lineHeight, left: inward * LEAN}]}
        />
        <View style={[styles.knob, {left: inward * LEAN}]} />
      </View>
    </GestureDetector>
  );
}

/** The selection's two handles. Each keeps to its own end, so they can cross. */
export function Handles() {
  const current = useCurrentSelection();
  if (!current) {
    return null;
  }
  const {anchor, focus, first, origin} = current;
  return (
    <>
      <Handle
        end="anchor"
        box={anchor}
        isStart={anchor === first}
        origin={origin}
      />
      <Handle
        end="focus"
        box={focus}
        isStart={anchor !== first}
        origin={origin}
      />
    </>
  );
}

const useStyles = themedStyles(palette => ({
  target: {position: 'absolute', width: TARGET, alignItems: 'center'},
  stem: {width: 2, backgroundColor: palette.accent},
  knob: {
    width: KNOB,
    height: KNOB,
    marginTop: -2,
    borderRadius: KNOB / 2,
    backgroundColor: palette.accent,
  },
}));
