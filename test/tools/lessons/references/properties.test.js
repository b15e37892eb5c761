import fc from 'fast-check';
import {BOOKS} from '../../../../tools/lessons/books.js';
import {
  hasOneChapter,
  versesInChapter,
} from '../../../../tools/lessons/references/versification.js';
import {HOUSE_STYLES} from './houseStyles.js';
import {LINKERS, labels, opened, warnings} from './linking.js';

const RUNS = {seed: 1711, numRuns: 300};
const oneOf = values => fc.constantFrom(...values);

function versesOf(book) {
  const verses = [];
  for (let chapter = 1; versesInChapter(book, chapter) > 0; chapter++) {
    for (let verse = 1; verse <= versesInChapter(book, chapter); verse++) {
      verses.push({book, chapter, verse});
    }
  }
  return verses;
}

const rank = ({chapter, verse}) => chapter * 1000 + verse;
const versesIn = ({book, from, to}) =>
  versesOf(book).filter(
    verse => rank(from) <= rank(verse) && rank(verse) <= rank(to),
  );

function writeVerses(spans, {colon, range, comma}) {
  return spans
    .map(({from, to}, index) => {
      const full = ({chapter, verse}) => `${chapter}${colon}${verse}`;
      const start =
        spans[index - 1]?.to.chapter === from.chapter
          ? comma + from.verse
          : (index ? '; ' : '') + full(from);
      return from === to
        ? start
        : start + range + (from.chapter === to.chapter ? to.verse : full(to));
    })
    .join('');
}

/** Any valid citation in a house style, with the verses that it means. */
function citationsIn(language) {
  const style = HOUSE_STYLES[language];
  return fc
    .record({
      index: fc.nat(BOOKS.length - 1),
      isAbbreviated: fc.boolean(),
      isChapters: fc.boolean(),
      first: fc.nat(),
      steps: fc.array(fc.tuple(oneOf([0, 0, 1, 4, 30]), oneOf([1, 2, 5, 60])), {
        minLength: 1,
        maxLength: 4,
      }),
      colon: oneOf(style.colons),
      range: oneOf(style.ranges),
      comma: oneOf(style.commas),
    })
    .map(({index, isAbbreviated, isChapters, first, steps, ...marks}) => {
      const {osis: book, names} = BOOKS[index];
      const name = isAbbreviated ? style.abbreviations[index] : names[language];
      const all = versesOf(book);
      let next = first % all.length;
      const spans = steps.flatMap(([length, gap]) => {
        const span = {
          book,
          from: all[next],
          to: all[next + length] ?? all.at(-1),
        };
        next += length + gap;
        return span.from ? [span] : [];
      });
      if (!isChapters || hasOneChapter(book)) {
        return {
          label: `${name} ${writeVerses(spans, marks)}`,
          verses: spans.flatMap(versesIn),
        };
      }
      const [from, to] = [spans[0].from.chapter, spans.at(-1).to.chapter];
      return {
        label: `${name} ${from}${from === to ? '' : marks.range + to}`,
        verses: all.filter(({chapter}) => from <= chapter && chapter <= to),
      };
    });
}

describe.each(Object.entries(HOUSE_STYLES))('%s', (language, style) => {
  test('every book opens by its name and by its house abbreviation', () => {
    BOOKS.forEach(({osis, names}, index) => {
      const text = `${names[language]} 1:2; ${style.abbreviations[index]} 1:3`;
      expect(opened(language, text)).toBe(`${osis}.1.2 ${osis}.1.3`);
    });
  });

  test('any row of valid citations links to exactly their verses', () => {
    const row = fc.array(citationsIn(language), {minLength: 1, maxLength: 3});
    fc.assert(
      fc.property(
        row,
        oneOf(['; ', '\n', ...style.commas]),
        oneOf(style.sentences),
        (citations, joint, sentence) => {
          const written = citations.map(({label}) => label);
          const text = sentence.replace('%', written.join(joint));
          // A line that opens with "Os 3" or "Na 2" is ordinary Portuguese.
          fc.pre(!/(?<!Leia |\()(?:Os|Na|Ed) \d+(?![\d:])/.test(text));
          expect(labels(language, text)).toEqual(written);
          expect(warnings(language, text)).toEqual([]);
          expect(
            LINKERS[language](text).links.map(link =>
              link.passages.flatMap(versesIn),
            ),
          ).toEqual(citations.map(({verses}) => verses));
        },
      ),
      RUNS,
    );
  });

  test('a letter of John never opens the Gospel', () => {
    const john = BOOKS.find(({osis}) => osis === 'John').names[language];
    const before = fc.oneof(
      oneOf(['', '(', 'x', '4: ', '2. ', '9:30 ', '—']),
      fc
        .tuple(
          citationsIn(language).filter(({verses}) => verses[0].book !== 'John'),
          oneOf([' ', ',', '; ', '–', '\n', ...style.commas]),
        )
        .map(([{label}, joint]) => label + joint),
    );
    fc.assert(
      fc.property(
        before,
        oneOf([1, 2, 3]),
        oneOf(['', ' ', '  ', '\u00a0', '\u2009']),
        oneOf([john, john.toUpperCase()]),
        (lead, number, space, name) => {
          const osis = opened(
            language,
            `${lead}${number}${space}${name} 1:4`,
          ).split(/[ -]/);
          expect(osis.at(-1)).toBe(`${number}John.1.4`);
          expect(osis.filter(passage => passage.startsWith('John'))).toEqual(
            [],
          );
        },
      ),
      RUNS,
    );
  });

  test('in any jumble, links are in order, apart, and open real verses', () => {
    const piece = fc.oneof(
      oneOf(style.abbreviations),
      fc.nat(30).map(String),
      fc.nat(3).map(String),
      oneOf([...style.colons, ...style.ranges, ...style.commas, ...'  .;()\n']),
      oneOf([' ', ' v. ', ' cap. ', ' chapter ', ' of ', ' de ']),
    );
    fc.assert(
      fc.property(fc.array(piece, {maxLength: 80, size: 'max'}), pieces => {
        const text = pieces.join('');
        let floor = 0;
        for (const {start, end, passages} of LINKERS[language](text).links) {
          expect(start).toBeGreaterThanOrEqual(floor);
          expect(text.slice(start, end)).toMatch(
            /^[\p{L}\d](?:.*[\p{L}\d])?$/su,
          );
          passages.forEach(passage =>
            expect(versesIn(passage)).not.toEqual([]),
          );
          floor = end;
        }
      }),
      RUNS,
    );
  });
});
