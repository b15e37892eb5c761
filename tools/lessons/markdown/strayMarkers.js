const MARKERS = /[*_`]+/g;
const ENDS_WORD = /[\p{L}\p{N}.,;:!?”»)\]]$/u;
const STARTS_WORD = /^[\p{L}\p{N}¿¡“«([]/u;
const ADDRESS = /\w@\w|www\.|\.\w+\//;
// How many characters either side of a marker can bear on its meaning.
const NEARBY = 80;

function isMeant(markers, before, after) {
  const isProduct =
    markers === '*' && /\d ?$/.test(before) && /^ ?\d/.test(after);
  const word = before.slice(before.lastIndexOf(' ') + 1) + after.split(' ')[0];
  return isProduct || (markers === '_' && ADDRESS.test(word));
}

/**
 * Removes emphasis markers that Markdown could not pair. One that was typed in place of a space
 * (`t.__3`) becomes that space. `lead` is the text of the line so far.
 */
export function dropStrayMarkers(text, lead) {
  const line = lead + text;
  return text.replace(MARKERS, (markers, at) => {
    const start = lead.length + at;
    const end = start + markers.length;
    const before = line.slice(Math.max(0, start - NEARBY), start);
    const after = line.slice(end, end + NEARBY);
    if (isMeant(markers, before, after)) {
      return markers;
    }
    return ENDS_WORD.test(before) && STARTS_WORD.test(after) ? ' ' : '';
  });
}
