// Room kept around the caret: a line at the largest text size, and the status under a box.
const MARGIN = 56;
const CHARACTERS_PER_LINE = 32;

const countLines = text =>
  text
    .split('\n')
    .reduce(
      (sum, line) => sum + 1 + Math.floor(line.length / CHARACTERS_PER_LINE),
      0,
    );

/**
 * The `[top, bottom]` of a focused text box that must stay in view: all of it or, where it is too
 * tall, its caret. React Native reports no caret position, so it is estimated from the lines
 * before it; at the end of the text it is exact.
 */
export function caretSpan({top, height, text, caret}, viewport) {
  if (height + MARGIN <= viewport) {
    return [top, top + height + MARGIN];
  }
  if (caret === null) {
    return null;
  }
  const y =
    top + (height * countLines(text.slice(0, caret))) / countLines(text);
  return [y - MARGIN, y + MARGIN];
}
