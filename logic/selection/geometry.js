import {overlaps} from '../highlights/paint.js';

// A measured box is `{start, end, left, right, top, bottom}`, in its paragraph's coordinates.

/** Groups boxes, given in reading order, into lines. Phones round heights unevenly, hence the tolerance. */
export function groupLines(boxes) {
  const lines = [];
  for (const box of boxes) {
    const line = lines.at(-1);
    if (line && box.top < (line.top + line.bottom) / 2) {
      line.boxes.push(box);
    } else {
      lines.push({top: box.top, bottom: box.bottom, boxes: [box]});
    }
  }
  return lines;
}

const nearest = (items, distanceTo) =>
  items.reduce((best, item) =>
    distanceTo(item) < distanceTo(best) ? item : best,
  );

/** The box under a point, or the nearest box of the nearest line. */
export function boxAt(lines, {x, y}) {
  const {boxes} = nearest(lines, line =>
    Math.max(line.top - y, y - line.bottom),
  );
  return nearest(boxes, box => Math.max(box.left - x, x - box.right));
}

/** One rectangle for each line that a range of the text runs through. */
export const rectanglesOf = (lines, range) =>
  lines.flatMap(({top, bottom, boxes}) => {
    const inside = boxes.filter(box => overlaps(box, range));
    return inside.length === 0
      ? []
      : [{top, bottom, left: inside[0].left, right: inside.at(-1).right}];
  });
