/** Returns a function that matches `source` exactly at an offset of a text. */
export function matcherAt(source, flags = 'i') {
  const pattern = new RegExp(source, `uy${flags}`);
  return (text, offset) => {
    pattern.lastIndex = offset;
    return pattern.exec(text);
  };
}

/** Like `matcherAt`, for what ends at the offset. */
export const matcherBefore = (source, flags) =>
  matcherAt(`(?<=${source})`, flags);

/** Where the bracket that is still open at `offset` starts, or -1. */
export function openBracket(text, offset) {
  const last = marks =>
    Math.max(...marks.map(mark => text.lastIndexOf(mark, offset - 1)));
  const open = last(['(', '[']);
  return open > last([')', ']']) ? open : -1;
}
