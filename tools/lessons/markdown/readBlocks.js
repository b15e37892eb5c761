import {asList, asQuote} from './containers.js';
import {joinLines} from './joinLines.js';
import {splitParagraph} from './paragraphs.js';
import {markdown} from './parser.js';
import {readLines} from './readLines.js';
import {readCells} from './tables.js';

const UNSEEN_HTML = /<!--[^]*?-->|<(style|script)\b[^]*?<\/\1>/gi;
const HOLDS_QUESTION = /`[^`]+(\?`|`[\s*_.:?\\]*$)/;
const OPTION = /^(\(?\w{1,2}[.)]|\( ?\)|[-•])\s/;
const DIVIDER = {type: 'divider', lines: []};
const MAY_BE_EMPTY = ['divider', 'cell'];

/** markdown-it's flat tokens as a tree of {token, children}. */
function nest(tokens) {
  const open = [{children: []}];
  for (const token of tokens) {
    if (token.nesting < 0) {
      open.pop();
    } else {
      const node = {token, children: []};
      open.at(-1).children.push(node);
      if (token.nesting > 0) {
        open.push(node);
      }
    }
  }
  return open[0].children;
}

const linesOf = ({content, map}, warn) => readLines(content, map[0] + 1, warn);

function readQuestion({content, map}, warn) {
  const unticked = content.replace(/^`+|`+(?=\s*$)/g, '');
  const lines = linesOf({content: unticked, map}, warn).map(line => ({
    ...line,
    afterBreak: line.afterBreak || OPTION.test(line.text),
  }));
  return [{type: 'question', lines}];
}

function readParagraph({children: [{token}]}, warn) {
  return HOLDS_QUESTION.test(token.content)
    ? readQuestion(token, warn)
    : splitParagraph(linesOf(token, warn));
}

// In a lesson, `---` right under a paragraph is a divider, not an underlined heading.
function readHeading(node, warn) {
  return node.token.markup === '-'
    ? [...readParagraph(node, warn), DIVIDER]
    : [{type: 'heading', lines: linesOf(node.children[0].token, warn)}];
}

function readQuote({children}, warn) {
  const opening = children[0]?.children[0]?.token.content ?? '';
  return asQuote(readNodes(children, warn), opening);
}

const readList = ({children}, warn) =>
  asList(
    children.map(item => ({
      token: item.token,
      drafts: readNodes(item.children, warn),
    })),
  );

const READERS = {
  paragraph_open: readParagraph,
  heading_open: readHeading,
  blockquote_open: readQuote,
  bullet_list_open: readList,
  ordered_list_open: readList,
  question: ({token}, warn) => readQuestion(token, warn),
  table: ({token}, warn) => readCells(token.content, token.map[0] + 1, warn),
  hr: () => [DIVIDER],
};

// A draft is a block whose text is still a list of lines.
function readNodes(nodes, warn) {
  return nodes
    .flatMap(node => READERS[node.token.type](node, warn))
    .filter(({type, lines}) => lines.length > 0 || MAY_BE_EMPTY.includes(type));
}

// Headings are set in their own weight, so they carry no bold.
function finishBlock({lines, ...draft}) {
  const {marks, ...joined} = joinLines(lines);
  const isShown = ({style}) => draft.type !== 'heading' || style !== 'bold';
  return {...draft, ...joined, marks: marks.filter(isShown)};
}

/** A day's Markdown as blocks of plain text. `warn(message, line)` hears of what is left out. */
export function readBlocks(source, warn) {
  const seen = source.replace(UNSEEN_HTML, html => html.replace(/.+/g, ''));
  const tokens = [];
  markdown.block.parse(seen, markdown, {}, tokens);
  return readNodes(nest(tokens), warn).map(finishBlock);
}
