import {clamp} from '../clamp.js';

const GAP = 8;

/**
 * Where the highlight toolbar goes, from the top of the reading area: above the selection, else
 * below it, and never off the screen. When the selection leaves no room it goes just above the
 * reading area, over the top bar.
 */
export function toolbarTop({top, bottom}, viewport, height) {
  const lowest = viewport - height - GAP;
  if (top - GAP - height >= 0) {
    return Math.min(top - GAP - height, lowest);
  }
  return bottom <= lowest ? clamp(bottom, GAP, lowest) : -height;
}
