import fc from 'fast-check';
import {relocate} from '../../../logic/highlights/relocate.js';
import {blockOf} from '../../support/studyLessons.js';

/** Takes a paragraph with its highlight in brackets, and returns the corrected one marked the same way. */
function follow(marked, ...corrected) {
  const highlight = {start: marked.indexOf('['), end: marked.indexOf(']') - 1};
  const blocks = corrected.map(blockOf);
  const place = relocate(highlight, marked.replace(/[[\]]/g, ''), blocks);
  if (!place) {
    return null;
  }
  const {text} = blocks.find(block => block.id === place.blockId);
  return `${text.slice(0, place.start)}[${text.slice(place.start, place.end)}]${text.slice(place.end)}`;
}

test.each([
  [
    'words added before it',
    'Rest was [a gift] to all.',
    ['In Eden, rest was [a gift] to all.'],
  ],
  [
    'the same word added before it',
    '[Rest] was a gift.',
    ['Rest matters. [Rest] was a gift.'],
  ],
  [
    'a word added right before it',
    'It was about the day, not [grain.]',
    ['It was about the day, not ripe [grain.]'],
  ],
  [
    'a paragraph added before it',
    'He is [Lord] of the day.',
    ['The Lord spoke.', 'He is [Lord] of the day.'],
  ],
  [
    'its paragraph split',
    'They were hungry. He [fed them] there.',
    ['They were hungry.', 'He [fed them] there.'],
  ],
  [
    'a typo mended inside it',
    'Then [rest was a gfit] to all.',
    ['Then [rest was a gift] to all.'],
  ],
  [
    'punctuation around it',
    'He said, [“Follow me.”] They went.',
    ['Then He said, [“Follow me.”] They went.'],
  ],
  [
    'a twin earlier in the paragraph',
    'Come and see. Come and [see] Him.',
    ['Now, come and see. Come and [see] Him.'],
  ],
])('a highlight keeps its words after %s', (_name, before, after) => {
  const plain = after.map(text => text.replace(/[[\]]/g, ''));
  expect(follow(before, ...plain)).toBe(after.find(text => text.includes('[')));
});

test.each([
  [
    'its paragraph is gone',
    '[Jesus] went up the hill to pray.',
    'Jesus sat by the lake and taught.',
  ],
  [
    'its words are gone',
    'He went up [the hill] to pray alone that night.',
    'He went up a mountain to pray alone that night.',
  ],
  [
    'only its twin is left',
    'They love God. They also [love] bread.',
    'They love God. They also eat bread.',
  ],
  ['it holds no word', 'He came [—] and went.', 'Then He came — and went.'],
])('a highlight colours nothing when %s', (_name, before, after) => {
  expect(follow(before, after)).toBeNull();
});

test('any text added before and after leaves a highlight on the same words', () => {
  const filler = fc.array(
    fc.constantFrom('the', 'gift', 'rest', 'was', 'sea', 'boat'),
    {maxLength: 8},
  );
  const words =
    'Rest was a gift before it was a command and the gift came first'.split(
      ' ',
    );
  fc.assert(
    fc.property(
      filler,
      filler,
      fc.nat(words.length - 1),
      fc.nat(4),
      (before, after, from, extra) => {
        const to = from + extra + 1;
        const marked = [
          ...words.slice(0, from),
          `[${words.slice(from, to).join(' ')}]`,
          ...words.slice(to),
        ];
        expect(
          follow(marked.join(' '), [...before, ...words, ...after].join(' ')),
        ).toBe([...before, ...marked, ...after].join(' '));
      },
    ),
    {numRuns: 500},
  );
});
