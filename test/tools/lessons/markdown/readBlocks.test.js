import {readBlocks} from '../../../../tools/lessons/markdown/readBlocks.js';

const PROSE = 'A long sentence of prose goes on. '.repeat(5).trim();

const read = source => readBlocks(source, () => {});
const outline = source =>
  read(source).map(({type, text}) => `${type}: ${text}`);

test.each([
  ['`1. Why _now_?`', ['question: 1. Why now?']],
  ['``Why?``', ['question: Why?']],
  ['```\nWhy?\n```\nText', ['question: Why?', 'paragraph: Text']],
  ['2. `Why?`', ['question: 2. Why?']],
  ['`Why?`\n`How?`', ['question: Why?', 'question: How?']],
  ['`Why\nnow?`', ['question: Why now?']],
  ['`Choose:\n1. Rest\n2. Work`', ['question: Choose:\n1. Rest\n2. Work']],
  [`\`${PROSE}\\\nWhy?\``, [`question: ${PROSE}\nWhy?`]],
  ['`Why?` Think first.', ['question: Why? Think first.']],
  ['Think first. `Why?`', ['question: Think first. Why?']],
  ['`Why?\n\nText', ['question: Why?', 'paragraph: Text']],
  ['The word `rest` recurs.', ['paragraph: The word rest recurs.']],
  ['### **Read**\nText', ['heading: Read', 'paragraph: Text']],
  ['**For class**:\n`Why?`', ['heading: For class:', 'question: Why?']],
  ['**Summary**\nText', ['heading: Summary', 'paragraph: Text']],
  ['**Summary:** Text', ['paragraph: Summary: Text']],
  [`**${PROSE}**`, [`paragraph: ${PROSE}`]],
  ['Text\n---\n#### More', ['paragraph: Text', 'divider: ', 'heading: More']],
  ['    Indented', ['paragraph: Indented']],
  ['[1]: Footnote', ['paragraph: [1]: Footnote']],
  ['1844.', ['paragraph: 1844.']],
  ['<!-- One\n\ntwo -->\n\n\\', []],
  ['> <p>All of it</p>', ['quote: All of it']],
  ['> <p>Mark 1:1</p>\n> One\n>\n> Two', ['quote: Mark 1:1\nOne\nTwo']],
])('blocks of %j', (source, expected) => {
  expect(outline(source)).toEqual(expected);
});

test('backslash breaks part long paragraphs, and keep lines of verse together', () => {
  const blocks = read(`${PROSE}\\\n${PROSE}\\\nOne,\\ \nTwo.\\\n${PROSE}\\`);
  expect(blocks.map(({text}) => text)).toEqual([
    PROSE,
    PROSE,
    'One,\nTwo.',
    PROSE,
  ]);
});

test.each([
  ['_*Study for Sabbath._', 'Study for Sabbath.'],
  ['(_A Book_, vol.__3)', '(A Book, vol. 3)'],
  ['to _see_the end', 'to see the end'],
  ['an ** unpaired marker_.', 'an unpaired marker.'],
  ['(____) true, (____) false, or ___', '(____) true, (____) false, or ___'],
  ['70 * 7, and a star\\*', '70 * 7, and a star*'],
  ['see example.org/a_b', 'see example.org/a_b'],
  ['a [page](https://example.org) [sic]', 'a page [sic]'],
  ['bread &amp; wi&shy;ne', 'bread & wine'],
  ['<center>the 7<sup>th</sup><br>day</center>', 'the 7th\nday'],
  ['I, <your name>, say 2 < 3', 'I, <your name>, say 2 < 3'],
  ['<table><tr><td>a</td><td>b</td></tr></table>', 'a b'],
  ['two  spaces\tand a tab', 'two spaces and a tab'],
])('text of %j', (source, text) => {
  expect(outline(source)).toEqual([`paragraph: ${text}`]);
});

test('marks nest, and run across lines', () => {
  const [{text, marks}] = read('A _b **c**\nd_ <em>e</em>, <b>f</b>');
  expect(
    marks.map(({start, end, style}) => [style, text.slice(start, end)]),
  ).toEqual([
    ['italic', 'b c d e'],
    ['bold', 'c'],
    ['bold', 'f'],
  ]);
});

test.each([
  ['Memory Text:', 'Memory Text', true],
  ['Para memorizar', 'Para memorizar', true],
  ['Verso para memorizar', 'Verso para memorizar', true],
  ['A prayer', 'A prayer', undefined],
])('a quotation captioned %s', (written, caption, memory) => {
  const blocks = read(`> <p>${written}</p>\n> “Be still.”`);
  expect(blocks).toMatchObject([{type: 'quote', caption, text: '“Be still.”'}]);
  expect(blocks[0].memory).toBe(memory);
});

test('list items keep their markers and depth', () => {
  const items = source =>
    read(source).map(({depth, marker, text}) => `${depth} ${marker} ${text}`);
  expect(items('2. Pray\n   - alone\n   - aloud\n4.\tRead')).toEqual([
    '0 2. Pray',
    '1 • alone',
    '1 • aloud',
    '0 4. Read',
  ]);
  expect(items('1) Pray\n1) Read')).toEqual(['0 1) Pray', '0 2) Read']);
});

test.each([
  ['A | B\n--- | ---\nc | d', ['0 header A', '1 header B', '0 c', '1 d']],
  ['|||\n|-|-|\n|a||\n|||', ['0 a', '1 ']],
  ['| a | b |\n| c \\| d | _e_ |', ['0 a', '1 b', '0 c | d', '1 e']],
  ['|A|\n|-|\n|b|c|', ['0 header A', '1 header ', '0 b', '1 c']],
])('cells of %j', (source, expected) => {
  const cells = read(source).map(
    ({column, header, text}) => `${column} ${header ? 'header ' : ''}${text}`,
  );
  expect(cells).toEqual(expected);
});

test('images are left out, with a warning on their line', () => {
  const warn = jest.fn();
  const blocks = readBlocks('Text\n![Map](a.png)\n\n<img src="b.png">', warn);
  expect(blocks).toMatchObject([{text: 'Text'}]);
  expect(warn.mock.calls).toEqual([
    [expect.stringContaining('a.png'), 2],
    [expect.stringContaining('b.png'), 4],
  ]);
});
