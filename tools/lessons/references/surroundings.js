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

/** The offset after what a matcher finds, if it finds anything. */
export function skip(matcher, text, offset) {
  const match = matcher(text, offset);
  return match ? offset + match[0].length : undefined;
}

/** Where the innermost bracket that is still open at `offset` starts, or -1. */
export function openBracket(text, offset) {
  const open = [];
  for (const {0: mark, index} of text.slice(0, offset).matchAll(/[()[\]]/g)) {
    if ('(['.includes(mark)) {
      open.push(index);
    } else {
      open.pop();
    }
  }
  return open.at(-1) ?? -1;
}
