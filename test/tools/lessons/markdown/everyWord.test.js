import fc from 'fast-check';
import {sourceLineAt} from '../../../../tools/lessons/markdown/joinLines.js';
import {readBlocks} from '../../../../tools/lessons/markdown/readBlocks.js';

const opening = fc.constantFrom(
  '',
  '',
  '\n',
  '\n',
  '### ',
  '> ',
  '- ',
  '  - ',
  '1. ',
  '`',
  '| ',
  '    ',
  '---\n',
);
const marker = fc.constantFrom('', '', '', '_', '*', '**', '__', '`', '<i>');
const word = fc.tuple(marker, marker).map(pair => pair.join('WORD'));
const line = fc
  .tuple(
    opening,
    fc.array(word, {minLength: 1, maxLength: 5}),
    fc.constantFrom('', '', '\\', '\\ ', '  '),
  )
  .map(([start, words, end]) => `${start}${words.join(' ')}${end}`);

/** Careless Markdown, in which each word says where it stands: w3x10w is on line 3. */
const day = fc.array(line, {minLength: 1, maxLength: 8}).map(lines =>
  lines
    .join('\n')
    .split('\n')
    .map((text, index) =>
      text.replace(/WORD/g, (_, at) => `w${index + 1}x${at}w`),
    )
    .join('\n'),
);

const WORDS = /w(\d+)x\d+w/g;

function forAnyDay(check) {
  fc.assert(
    fc.property(day, source =>
      check(
        readBlocks(source, () => {}),
        source,
      ),
    ),
    {seed: 2027, numRuns: 1000},
  );
}

test('every word is kept, in order', () => {
  forAnyDay((blocks, source) => {
    const shown = blocks.map(({text}) => text).join(' ');
    expect(shown.match(WORDS)).toEqual(source.match(WORDS));
  });
});

test('no inline markup or loose space shows, and marks lie inside the text', () => {
  forAnyDay(blocks => {
    for (const {text, marks} of blocks) {
      expect(text).not.toMatch(/[*_`\\<]|\s\s|^\s|\s$/);
      expect(
        marks.filter(({start, end}) => start >= end || end > text.length),
      ).toEqual([]);
    }
  });
});

test('every word is traced to its line in the file', () => {
  forAnyDay(blocks => {
    for (const block of blocks) {
      for (const match of block.text.matchAll(WORDS)) {
        expect(sourceLineAt(block, match.index)).toBe(Number(match[1]));
      }
    }
  });
});
