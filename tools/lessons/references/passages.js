import {createParser} from './parser.js';
import {hasOneChapter, versesInChapter} from './versification.js';

const parser = createParser('en');

/** The parser repairs a range such as "6:11-7" by guessing, so only a literal reading counts. */
function parsePassage(book, from, to) {
  const [found] = parser
    .parse(`${book} ${from.join(':')}-${to.join(':')}`)
    .parsed_entities();
  const {start, end} = found?.entities[0] ?? {};
  const isAsWritten = (read, [chapter, verse]) =>
    read?.c === chapter && (verse === undefined || read.v === verse);
  if (!isAsWritten(start, from) || !isAsWritten(end, to)) {
    return undefined;
  }
  return {
    book,
    from: {chapter: start.c, verse: start.v},
    to: {chapter: end.c, verse: end.v},
    wholeChapters: to.length === 1,
  };
}

/** Gives each item of a citation its `passage`, or none if the Bible has no such passage. */
export function resolveItems({book, chapter, items}) {
  const onlyChapter = hasOneChapter(book) ? 1 : undefined;
  let current = chapter ?? onlyChapter;
  const place = numbers => {
    current = numbers.length > 1 ? numbers[0] : current;
    return current === undefined ? numbers : [current, numbers.at(-1)];
  };
  return items.map(item => {
    if (item.afterSemicolon) {
      current = chapter ?? onlyChapter;
    }
    const from = place(item.from);
    const to = place(item.to);
    const last =
      item.toChapterEnd && current
        ? [current, versesInChapter(book, current)]
        : to;
    return {
      start: item.start,
      end: item.end,
      passage: parsePassage(book, from, last),
    };
  });
}

function continues(previous, next) {
  if (previous?.wholeChapters !== next.wholeChapters) {
    return false;
  }
  return next.wholeChapters
    ? next.from.chapter === previous.to.chapter + 1
    : next.from.chapter === previous.to.chapter &&
        next.from.verse === previous.to.verse + 1;
}

/** Joins one book's passages where they follow on, as in "6:4, 5". */
export function mergeAdjacent(passages) {
  const merged = [];
  for (const passage of passages) {
    merged.push(
      continues(merged.at(-1), passage)
        ? {...merged.pop(), to: passage.to}
        : passage,
    );
  }
  return merged;
}

export function toOsis({book, from, to, wholeChapters}) {
  const [first, last] = [from, to].map(({chapter, verse}) =>
    wholeChapters ? `${book}.${chapter}` : `${book}.${chapter}.${verse}`,
  );
  return first === last ? first : `${first}-${last}`;
}
