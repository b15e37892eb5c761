import {createParser} from './parser.js';

const parser = createParser('en');

/**
 * The passage between two `[chapter, verse]` points of a book, if the Bible has it.
 * The parser repairs a range such as "6:11-7" by guessing, so only a literal reading counts.
 */
export function findPassage(book, from, to, wholeChapters) {
  const [found] = parser
    .parse(`${book} ${from.join(':')}-${to.join(':')}`)
    .parsed_entities();
  const {start, end} = found?.entities[0] ?? {};
  const isAsWritten = (read, [chapter, verse]) =>
    read?.c === chapter && read.v === verse;
  if (!isAsWritten(start, from) || !isAsWritten(end, to)) {
    return undefined;
  }
  return {
    book,
    from: {chapter: start.c, verse: start.v},
    to: {chapter: end.c, verse: end.v},
    wholeChapters,
  };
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
