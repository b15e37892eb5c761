import {LANGUAGE_CODES} from '../../logic/language/languages.js';
import {buildLessons} from '../../tools/lessons/buildLessons.js';
import {readOptions} from '../../tools/lessons/options.js';

// The house rules of Berea's own quarter. Other quarters in content/ are not held to them.
const QUARTER_ID = '2027-Q1';
const FOLDER = '2027-01';
const FRIDAY = 6;
const FAMILY = {en: 'For the family:', es: 'Para la familia:', pt: 'Para a família:'};

const {lessons, errors, warnings} = buildLessons(readOptions([], process.cwd()));

const versesOf = ({passages}, chapters) =>
  passages
    .flatMap(passage => passage.spans)
    .flatMap(({book, chapter, verseStart, verseEnd}) => {
      const texts = JSON.parse(chapters[`${book}.${chapter}`]);
      return Array.from({length: verseEnd - verseStart + 1}, (_, index) => ({
        id: `${book}.${chapter}.${verseStart + index}`,
        text: texts[verseStart + index],
      }));
    });

/** A language's days as the app gets them, with each block's `links` as lists of verses. */
function readDays(language) {
  const {quarters, weeks, chapters} = lessons[language];
  const {outline} = quarters.find(({id}) => id === QUARTER_ID);
  return JSON.parse(outline).weeks.flatMap(week => {
    const {days, refs} = JSON.parse(weeks[week.id]);
    return days.map((blocks, weekday) => ({
      file: `${language}/${FOLDER}/${week.id.slice(-2)}/0${weekday + 1}.md`,
      weekday,
      blocks: blocks.map(block => ({
        ...block,
        links: (block.refs ?? []).map(({refId}) => versesOf(refs[refId], chapters)),
      })),
    }));
  });
}

const linksOf = day => day.blocks.flatMap(block => block.links);
const citedBy = day => linksOf(day).flat().map(verse => verse.id);
const blocksOf = (day, type) => day.blocks.filter(each => each.type === type);
const bareWords = text => ` ${text.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, ' ').trim()} `;

function misquotations({text, links}) {
  const cited = bareWords(links.flat().map(verse => verse.text).join(' '));
  return (text.match(/“[^”]*/g) ?? [])
    .flatMap(quotation => quotation.split(/…|\. ?\. ?\./))
    .filter(part => /\p{L}/u.test(part) && !cited.includes(bareWords(part)));
}

test('the quarter builds with no error or warning', () => {
  expect(errors).toEqual([]);
  expect(warnings.filter(({file}) => file.includes(FOLDER))).toEqual([]);
});

describe.each(LANGUAGE_CODES)('in %s', language => {
  let days;
  beforeAll(() => {
    days = readDays(language);
  });

  /** What `findFaults` says of each day, with the day's file. It returns false for a sound day. */
  const faults = findFaults =>
    days.flatMap((day, index) =>
      [findFaults(day, index) || []].flat().map(each => `${day.file}: ${each}`),
    );

  test('there are 91 days', () => {
    expect(days).toHaveLength(91);
  });

  test('every link opens verses with text', () => {
    const isEmpty = verses => verses.length === 0 || verses.some(({text}) => !text?.trim());
    expect(faults(day => linksOf(day).some(isEmpty) && 'empty link')).toEqual([]);
  });

  test('a day has 300 to 450 words', () => {
    const found = faults(({blocks}) => {
      const words = blocks
        .flatMap(({caption = '', text}) => `${caption} ${text}`.split(/\s+/))
        .filter(Boolean).length;
      return (words < 300 || words > 450) && `${words} words`;
    });
    expect(found).toEqual([]);
  });

  test('a day has at least three references', () => {
    expect(faults(day => linksOf(day).length < 3 && 'too few')).toEqual([]);
  });

  test('a day has two or three questions, and Friday four', () => {
    const found = faults(day => {
      const {length} = blocksOf(day, 'question');
      const allowed = day.weekday === FRIDAY ? [4] : [2, 3];
      return !allowed.includes(length) && `${length} questions`;
    });
    expect(found).toEqual([]);
  });

  test('the last question is for the family', () => {
    const found = faults(day => {
      const last = blocksOf(day, 'question').at(-1)?.text ?? 'no question';
      return !last.startsWith(FAMILY[language]) && last;
    });
    expect(found).toEqual([]);
  });

  test('Saturday has a memory text', () => {
    const found = faults(({weekday, blocks}) => weekday === 0 && !blocks.some(block => block.memory) && 'none');
    expect(found).toEqual([]);
  });

  test('no paragraph is repeated', () => {
    const texts = days.flatMap(day => blocksOf(day, 'paragraph')).map(({text}) => text);
    expect(texts.filter((text, index) => texts.indexOf(text) < index)).toEqual([]);
  });

  test('quotations match the verses cited in the same block', () => {
    expect(faults(day => day.blocks.flatMap(misquotations))).toEqual([]);
  });
});

test.each(['es', 'pt'])('each day cites the same verses in %s as in English', language => {
  const english = readDays('en').map(citedBy);
  const differences = readDays(language).flatMap((day, index) => {
    const both = [citedBy(day), english[index]];
    return [...new Set(both.flat())]
      .filter(verse => !both.every(cited => cited.includes(verse)))
      .map(verse => `${day.file}: ${verse}`);
  });
  expect(differences).toEqual([]);
});
