export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink'];

export const overlaps = (a, b) => a.start < b.end && b.start < a.end;

/** A block's highlights with `added` laid over them. It replaces the others only where it overlaps. */
export function paint(highlights, added, makeId) {
  const remains = highlights.flatMap(old => {
    if (!overlaps(old, added)) {
      return [old];
    }
    return [
      {...old, end: added.start},
      {...old, id: makeId(), start: added.end},
    ].filter(part => part.start < part.end);
  });
  return [...remains, added];
}

/** A block's highlights without any that the range touches. */
export const erase = (highlights, range) =>
  highlights.filter(highlight => !overlaps(highlight, range));
