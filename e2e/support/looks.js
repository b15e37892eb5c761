import {PALETTES} from '../../styles/palettes.js';

/** A palette role as the browser reports it. */
export const cssColor = (role, scheme = 'light') =>
  `rgb(${PALETTES[scheme][role]
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16))
    .join(', ')})`;

/** The text inside an element that is drawn on a highlight colour. */
export const textIn = (locator, color) =>
  locator.evaluate(
    (element, wanted) =>
      [...element.querySelectorAll('span')]
        .filter(run => getComputedStyle(run).backgroundColor === wanted)
        .map(run => run.textContent)
        .join('')
        .trim(),
    cssColor(color),
  );
