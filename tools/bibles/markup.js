import {DomUtils, parseDocument} from 'htmlparser2';

// Footnotes, psalm titles, Psalm 119's letters and the epistles' closing notes.
const LEFT_OUT = new Set(['note', 'title']);
// Pilcrows, brackets, and USFM divine-name markers left over in the source.
const STRAY_MARKS = /[¶[\]]|\\\+?nd\*?/g;

/**
 * The words of a verse's OSIS markup. `writeAdded(words, before)` gives the
 * text for words that the translators supplied, which print sets in italics.
 */
export function verseText(markup, writeAdded = words => words) {
  const append = (text, node) => {
    if (node.type === 'text') {
      return text + node.data;
    }
    if (LEFT_OUT.has(node.name)) {
      return text;
    }
    if (node.name === 'transChange') {
      return text + writeAdded(node.children.reduce(append, ''), text);
    }
    if (node.name === 'divineName') {
      // A few leave their capitals to the reader's style sheet.
      const name = DomUtils.textContent(node);
      return text + name.replace(/\p{L}+/u, word => word.toUpperCase());
    }
    return node.children.reduce(append, text);
  };
  return append('', parseDocument(markup, {xmlMode: true}))
    .replace(STRAY_MARKS, '')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.:;?!)])|(?<=[(¿¡]) /g, '')
    .trim();
}
