import {cleanText} from '../source/text.js';
import {markdown} from './parser.js';
import {dropStrayMarkers} from './strayMarkers.js';

const STYLE_OF_TAG = new Map([
  ['em', 'italic'],
  ['i', 'italic'],
  ['cite', 'italic'],
  ['strong', 'bold'],
  ['b', 'bold'],
]);
const BREAKING_TAG =
  /^(br|hr|p|div|center|blockquote|h[1-6]|[ou]l|li|table|caption|tr|figure|figcaption)$/;
const CELL_TAG = /^t[dh]$/;
const PLAIN_TAG =
  /^(a|span|u|s|sup|sub|small|big|font|mark|code|col|colgroup|thead|tbody|tfoot)$/;
// A gap to fill in. Markdown would pair two of them up as bold.
const BLANK = /\\_|_{4,}|(?<![\p{L}.,!?])___(?!\p{L})/gu;
const DANGLING_BACKSLASH = /\\{1,2}(?=[ \t]|$)/g;

const escapeBlanks = source =>
  source.includes('___')
    ? source.replace(BLANK, blank => blank.replace(/\\?_/g, '\\_'))
    : source;

class LineWriter {
  depth = {italic: 0, bold: 0};

  constructor(number, warn) {
    this.warn = warn;
    this.lines = [{text: '', marks: [], number, afterBreak: true}];
  }

  get line() {
    return this.lines.at(-1);
  }

  write(content) {
    const {line} = this;
    const start = line.text.length;
    const text = content.replace(/\s{2,}|[\t\n]/g, ' ');
    const isAfterSpace = start === 0 || line.text.endsWith(' ');
    line.text += isAfterSpace ? text.trimStart() : text;
    for (const style of ['italic', 'bold']) {
      if (this.depth[style] > 0) {
        line.marks.push({start, end: line.text.length, style});
      }
    }
  }

  startLine(isBreak, sourceLines) {
    const {text, number, afterBreak} = this.line;
    this.lines.push({
      text: '',
      marks: [],
      number: number + sourceLines,
      afterBreak: isBreak || (afterBreak && text === ''),
    });
  }

  changeStyle(tag, nesting) {
    const style = STYLE_OF_TAG.get(tag);
    this.depth[style] = Math.max(0, this.depth[style] + nesting);
  }

  leaveOutImage(description) {
    this.warn(`An image is left out: ${description}`, this.line.number);
  }

  takeHtml(html) {
    const tag = /^<\/?(\w*)/.exec(html)[1].toLowerCase();
    if (STYLE_OF_TAG.has(tag)) {
      this.changeStyle(tag, html.startsWith('</') ? -1 : 1);
    } else if (BREAKING_TAG.test(tag)) {
      this.startLine(true, 0);
    } else if (CELL_TAG.test(tag)) {
      this.write(' ');
    } else if (tag === 'img') {
      this.leaveOutImage(html);
    } else if (!PLAIN_TAG.test(tag)) {
      // Words in angle brackets, such as <your name>.
      this.write(html);
    }
  }

  take(token) {
    if (token.type === 'text') {
      this.write(dropStrayMarkers(token.content, this.line.text));
    } else if (token.type === 'text_special') {
      this.write(cleanText(token.content));
    } else if (token.tag === 'br') {
      this.startLine(token.type === 'hardbreak', 1);
    } else if (token.type === 'html_inline') {
      this.takeHtml(token.content);
    } else if (token.type === 'image') {
      this.leaveOutImage(token.attrGet('src'));
    } else if (STYLE_OF_TAG.has(token.tag)) {
      this.changeStyle(token.tag, token.nesting);
    }
  }
}

function trimLine(line) {
  const text = line.text.trimEnd();
  const marks = line.marks
    .map(mark => ({...mark, end: Math.min(mark.end, text.length)}))
    .filter(({start, end}) => start < end);
  return {...line, text, marks};
}

/**
 * Inline Markdown as its non-empty lines of plain text: {text, marks, number, afterBreak}.
 * `number` is the line in the file; `afterBreak` is false where the source was merely wrapped.
 */
export function readLines(source, firstNumber, warn) {
  const tidied = escapeBlanks(source)
    .replace(/\\{1,2}[ \t]*\n/g, '\\\n')
    .replace(DANGLING_BACKSLASH, '');
  const writer = new LineWriter(firstNumber, warn);
  markdown
    .parseInline(tidied, {})[0]
    .children.forEach(each => writer.take(each));
  return writer.lines.map(trimLine).filter(line => line.text !== '');
}
