import {offsetOf, spotAt} from '../../logic/sections.js';

// Sections report their heights one by one. After this long without a report, the page has settled.
const SETTLED_MS = 400;

/** Knows where in the page the reader is, and holds that spot still while the text reflows. */
export function createPlaceKeeper(scroller) {
  const heights = [];
  let width;
  let topSpot = {index: 0, fraction: 0};
  let held = null;
  let settling;

  function restore() {
    if (held) {
      scroller.scrollTo(offsetOf(heights, held.spot) - held.y);
      clearTimeout(settling);
      settling = setTimeout(keeper.release, SETTLED_MS);
    }
  }

  const keeper = {
    /** The spot `y` below the top of the reading area. */
    spotAt: y => spotAt(heights, scroller.offset + y),

    noteScroll() {
      topSpot = keeper.spotAt(0);
      return topSpot;
    },

    /** Through the next reflow, keeps `spot` at `y` below the top of the reading area. */
    hold(spot, y = 0) {
      clearTimeout(settling);
      held = {spot, y};
    },
    holdTop: () => keeper.hold(held?.spot ?? topSpot, held?.y),
    release() {
      held = null;
    },
    restore,
    hasPendingScroll: () => held !== null,

    /** Takes a section's new layout, and returns whether the page has changed. */
    measure(index, layout) {
      const isHidden = layout.width === 0;
      if (
        isHidden ||
        (layout.height === heights[index] && layout.width === width)
      ) {
        return false;
      }
      if (width && layout.width !== width) {
        keeper.holdTop();
      }
      width = layout.width;
      heights[index] = layout.height;
      restore();
      return true;
    },
  };
  return keeper;
}
