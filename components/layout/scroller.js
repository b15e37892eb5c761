import {createRef, useState} from 'react';
import {caretSpan} from './caretSpan.js';

function createScroller() {
  const listeners = new Set();
  let field = null;
  let awaitingLayout = null;

  const scroller = {
    view: createRef(),
    content: createRef(),
    offset: 0,
    viewport: 0,

    scrollTo(y) {
      scroller.offset = Math.max(0, y);
      scroller.view.current?.scrollTo({y: scroller.offset, animated: false});
    },
    /** Scrolls no further than it takes to show the content from `top` to `bottom`. */
    reveal(top, bottom) {
      if (scroller.viewport === 0) {
        awaitingLayout = () => scroller.reveal(top, bottom);
        return;
      }
      const offset = Math.min(
        top,
        Math.max(scroller.offset, bottom - scroller.viewport),
      );
      if (offset !== scroller.offset) {
        scroller.scrollTo(offset);
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    onScroll(event) {
      scroller.offset = event.nativeEvent.contentOffset.y;
      listeners.forEach(listener => listener());
    },
    onLayout(event) {
      scroller.viewport = event.nativeEvent.layout.height;
      awaitingLayout?.();
      awaitingLayout = null;
      scroller.revealField();
    },

    followField(focused) {
      field = focused;
      scroller.revealField();
    },
    releaseField(blurred) {
      blurred.caret = null;
      field = field === blurred ? null : field;
    },
    revealField() {
      const shown = field;
      shown?.input.current?.measureLayout(
        scroller.content.current,
        (_x, top, _width, height) => {
          const span = caretSpan({...shown, top, height}, scroller.viewport);
          if (span) {
            scroller.reveal(...span);
          }
        },
      );
    },
  };
  return scroller;
}

/** A ScrollPage's position and controls, kept outside React state so that scrolling renders nothing. */
export const useScroller = () => useState(createScroller)[0];
