// A bold line longer than this is an instruction, which would shout if set as a heading.
const LONGEST_HEADING = 80;
// A line longer than this is prose; shorter ones are verse or a reading list, and stay together.
const LONGEST_VERSE_LINE = 120;

const isBold = mark => mark.style === 'bold';

function isAllBold({text, marks}) {
  const rest = marks
    .filter(isBold)
    .reduceRight(
      (left, {start, end}) => left.slice(0, start) + left.slice(end),
      text,
    );
  return rest !== text && /^[\s:.]*$/.test(rest);
}

function isHeading(line, next) {
  const runsOn =
    next &&
    (/^\p{Ll}/u.test(next.text) || next.marks.find(isBold)?.start === 0);
  return line.text.length <= LONGEST_HEADING && isAllBold(line) && !runsOn;
}

function splitAtBreaks(lines) {
  const runs = [];
  for (const line of lines) {
    if (line.afterBreak) {
      runs.push([]);
    }
    runs.at(-1).push(line);
  }
  return runs;
}

/** One Markdown paragraph as the headings and paragraphs that a reader would see in it. */
export function splitParagraph(lines) {
  const drafts = [];
  let verse = null;
  for (const run of splitAtBreaks(lines)) {
    if (isHeading(run[0], run[1])) {
      drafts.push({type: 'heading', lines: [run.shift()]});
      verse = null;
    }
    const isShort =
      run.map(line => line.text).join(' ').length <= LONGEST_VERSE_LINE;
    if (verse && isShort) {
      verse.lines.push(...run);
    } else {
      drafts.push({type: 'paragraph', lines: run});
      verse = isShort ? drafts.at(-1) : null;
    }
  }
  return drafts;
}
