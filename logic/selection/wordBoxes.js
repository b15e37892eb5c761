// A box ends where a line may break: at a space, after a hyphen or dash, and before an em dash.
const BOX = /—|[^ \n—–-]+[–-]*|[–-]+/g;

/** The smallest pieces of a text that can be selected, as `{start, end, gap}`; `gap` is the white space after it. */
export function splitBoxes(text, lineStarts = []) {
  const pieces = Array.from(text.matchAll(BOX)).flatMap(({0: word, index}) => {
    const end = index + word.length;
    // A word too long for the line is broken by the platform wherever it must be.
    const starts = [index, ...lineStarts.filter(at => index < at && at < end)];
    return starts.map((start, i) => ({start, end: starts[i + 1] ?? end}));
  });
  return pieces.map((piece, i) => ({
    ...piece,
    gap: text.slice(piece.end, pieces[i + 1]?.start),
  }));
}

/**
 * A paragraph's boxes in rows. Where the platform reported the lines that it drew, there is a row
 * for each, at that line's `top`; otherwise one row that `wraps`.
 */
export function planRows(text, lines) {
  if (lines?.map(line => line.text).join('') !== text) {
    return [{top: 0, wraps: true, boxes: splitBoxes(text)}];
  }
  const starts = [0];
  lines.forEach(line => starts.push(starts.at(-1) + line.text.length));
  const boxes = splitBoxes(text, starts);
  return lines.map((line, i) => ({
    top: line.y,
    wraps: false,
    boxes: boxes.filter(
      box => starts[i] <= box.start && box.start < starts[i + 1],
    ),
  }));
}
