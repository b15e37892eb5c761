const MARKERS = /[*_`]+/g;
const ENDS_WORD = /[\p{L}\p{N}.,;:!?”»)\]]$/u;
const STARTS_WORD = /^[\p{L}\p{N}¿¡“«([]/u;
const ADDRESS = /\w@\w|www\.|\.\w+\//;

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
export const dropStrayMarkers = (text, lead) =>
  text.replace(MARKERS, (markers, at) => {
    const before = lead + text.slice(0, at);
    const after = text.slice(at + markers.length);
    if (isMeant(markers, before, after)) {
      return markers;
    }
    return ENDS_WORD.test(before) && STARTS_WORD.test(after) ? ' ' : '';
  });
