import {createContext, useContext, useSyncExternalStore} from 'react';
import {boxAt} from '../../../logic/selection/geometry.js';
import {startDrag} from './drag.js';

/**
 * The page's one text selection. Its two ends, `anchor` and `focus`, are kept as points in their
 * block, because a press can come before the block's words have been measured.
 */
export function createSelection(scroller) {
  const listeners = new Set();
  const layouts = new Map();
  let block = null;
  let points = null;
  let drag = null;
  let current = null;

  function resolve({origin, lines}) {
    const anchor = boxAt(lines, points.anchor);
    const focus = boxAt(lines, points.focus);
    if (current?.anchor === anchor && current.focus === focus) {
      return current;
    }
    const [first, last] =
      anchor.start <= focus.start ? [anchor, focus] : [focus, anchor];
    return {
      block,
      origin,
      lines,
      anchor,
      focus,
      first,
      last,
      range: {start: first.start, end: last.end},
    };
  }

  function publish() {
    current = layouts.has(block) ? resolve(layouts.get(block)) : null;
    listeners.forEach(listener => listener());
  }

  const selection = {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** The selected words and where they are, or null. */
    current: () => current,
    isIn: candidate => block === candidate,
    isAtRest: () => current !== null && drag === null,

    /** Takes a block's `{origin, lines}`, which hold until `forget`. */
    measured(measuredBlock, layout) {
      layouts.set(measuredBlock, layout);
      publish();
    },
    forget: measuredBlock => layouts.delete(measuredBlock),

    /** Begins a selection under a long press. */
    press(pressedBlock, touch) {
      block = pressedBlock;
      points = {anchor: {x: touch.x, y: touch.y}};
      selection.grab('focus', points.anchor, touch);
    },
    /** Makes one end, now at `point`, follow the finger. */
    grab(end, point, touch) {
      function onMove(moved) {
        points[end] = moved;
        publish();
      }
      drag?.stop();
      drag = startDrag({
        point,
        touch,
        scroller,
        onMove,
        layout: () => layouts.get(block),
      });
      onMove(point);
    },
    move: touch => drag?.move(touch),
    letGo() {
      drag?.stop();
      drag = null;
      publish();
    },
    clear() {
      if (block) {
        block = null;
        selection.letGo();
      }
    },
  };
  return selection;
}

export const SelectionContext = createContext(null);

export function useCurrentSelection() {
  const selection = useContext(SelectionContext);
  return useSyncExternalStore(selection.subscribe, selection.current);
}
