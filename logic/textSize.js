import {clamp} from './clamp.js';

export const TEXT_SIZE = {min: 14, max: 28, initial: 17};

export const clampTextSize = size =>
  clamp(Math.round(size), TEXT_SIZE.min, TEXT_SIZE.max);

/** One pinch takes the text to between 80% and 200% of the size it began with. */
export const pinchedTextSize = (size, scale) =>
  clampTextSize(size * clamp(scale, 0.8, 2));
