// The app shows a flat list of blocks, so quotations and lists give their shape to what they hold.

// A caption with a number may be a reference, and only a block's text can hold links.
const CAPTION = /^<p>(?!\s*<\/p>)[^\d\n]+?<\/p>/i;
const MEMORY_CAPTION = /memor/i;

const isProse = ({type}) => type === 'paragraph' || type === 'heading';

/** The lines of the paragraphs that open a container, and the drafts that follow them. */
function splitOpening(drafts) {
  const otherAt = drafts.findIndex(draft => !isProse(draft));
  const end = otherAt < 0 ? drafts.length : otherAt;
  return {
    lines: drafts.slice(0, end).flatMap(draft => draft.lines),
    rest: drafts.slice(end),
  };
}

/** A blockquote's drafts. `opening` is its first paragraph's source, where a caption stands. */
export function asQuote(drafts, opening) {
  const {lines, rest} = splitOpening(drafts);
  const quote = {type: 'quote', lines};
  if (CAPTION.test(opening) && lines.length > 1) {
    quote.caption = lines.shift().text.replace(/\s*:$/, '');
    if (MEMORY_CAPTION.test(quote.caption)) {
      quote.memory = true;
    }
  }
  return [
    quote,
    ...rest.map(draft => (isProse(draft) ? {...draft, type: 'quote'} : draft)),
  ];
}

const indent = draft =>
  draft.type === 'listItem' ? {...draft, depth: draft.depth + 1} : draft;

/** Keeps the number of an item with no text of its own: in its question, or else as a paragraph. */
function keepNumber(numberLine, drafts) {
  const [first, ...rest] = drafts;
  if (first?.type !== 'question') {
    return [{type: 'paragraph', lines: [numberLine]}, ...drafts];
  }
  const [opening, ...more] = first.lines;
  const lines = [numberLine, {...opening, afterBreak: false}, ...more];
  return [{...first, lines}, ...rest];
}

/** A list's drafts, from each item's {token, drafts}. */
export function asList(items) {
  // Numbers stay as typed, unless all repeat the first, which is Markdown for counting up.
  const countsUp = items.every(({token}) => token.info === items[0].token.info);
  return items.flatMap(({token: {info, markup, map}, drafts}, index) => {
    const number = Number(info) + (countsUp ? index : 0);
    const marker = info ? `${number}${markup}` : '•';
    const {lines, rest} = splitOpening(drafts.map(indent));
    return info && lines.length === 0
      ? keepNumber(
          {text: marker, marks: [], number: map[0] + 1, afterBreak: true},
          rest,
        )
      : [{type: 'listItem', marker, depth: 0, lines}, ...rest];
  });
}
