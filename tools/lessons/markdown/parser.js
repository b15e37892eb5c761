import MarkdownIt from 'markdown-it';

export const TABLE_RULER = /^(?=.*\|)(?=.*-)[\s|:-]+$/;

const lineText = (state, line) =>
  state.src.slice(state.bMarks[line] + state.tShift[line], state.eMarks[line]);

/** A block rule that takes a run of non-blank lines as one token, with their text unparsed. */
function runOfLines(type, {opens, continues}) {
  return (state, first, end, onlyChecking) => {
    const lines = [lineText(state, first)];
    if (!opens(lines[0], first + 1 < end ? lineText(state, first + 1) : '')) {
      return false;
    }
    if (onlyChecking) {
      return true;
    }
    let next = first + 1;
    while (
      next < end &&
      !state.isEmpty(next) &&
      continues(lineText(state, next), lines)
    ) {
      lines.push(lineText(state, next++));
    }
    const token = state.push(type, '', 0);
    token.content = lines.join('\n');
    token.map = [first, next];
    state.line = next;
    return true;
  };
}

// Runs to its closing backtick, over lines that Markdown would take for a list.
const question = runOfLines('question', {
  opens: line => line.startsWith('`'),
  continues: (line, taken) =>
    !(taken.length > 1 ? /`/ : /[^`]`/).test(taken.at(-1)),
});

// Lessons have tables with no ruler, and rows wider than the first, whose last cells Markdown drops.
const table = runOfLines('table', {
  opens: (line, next) =>
    line.startsWith('|') || (line.includes('|') && TABLE_RULER.test(next)),
  continues: line => line.includes('|'),
});

/** Markdown as lessons use it. They hold no code, and a line like `[1]: note` is text to keep. */
export const markdown = new MarkdownIt({html: true}).disable([
  'code',
  'fence',
  'backticks',
  'html_block',
  'reference',
  // Leaves escaped characters as tokens of their own, so `\*` is not taken for a stray marker.
  'text_join',
]);

const endsParagraphs = {alt: ['paragraph', 'blockquote']};
markdown.block.ruler.at('table', table, endsParagraphs);
markdown.block.ruler.before('table', 'question', question, endsParagraphs);
