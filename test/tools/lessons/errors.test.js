import {describeProblem} from '../../../tools/lessons/problems.js';
import {createWorkspace} from './workspace.js';

const QUARTER = 'en/2027-01/info.yml';
const WEEK = 'en/2027-01/02/info.yml';
const DAY = 'en/2027-01/02/01.md';
const BIBLE = 'bibles/small.txt';
let space;

beforeEach(() => {
  space = createWorkspace();
  space.addQuarter('en/2027-01', {weeks: 2});
});

function expectErrors(...patterns) {
  const {errors, lessons} = space.build();
  expect(errors.map(each => describeProblem('error', each))).toEqual(
    patterns.map(pattern => expect.stringMatching(pattern)),
  );
  expect(lessons).toBeUndefined();
}

test.each([
  [QUARTER, '26/12/2026', '27/12/2026', ':2: .*Sunday.*not a Saturday'],
  [QUARTER, '08/01/2027', '09/01/2027', ':3: .*not a Friday'],
  [QUARTER, '08/01/2027', '18/12/2026', ':3: .*1 to 20 weeks after'],
  [QUARTER, /$/, 'credits: Ana', ':4: .*"credits" should be a list'],
  [QUARTER, /$/, 'title: Again', ':4: .*Broken YAML'],
  [WEEK, '02/01/2027', '09/01/2027', ':2: .*should be 02/01/2027'],
  [WEEK, '08/01/2027', '07/01/2027', ':3: .*should be 08/01/2027'],
  [WEEK, 'title', 'titel', ': .*"title" is missing'],
  [DAY, '02/01/2027', '01/02/2027', ':3: .*1 February 2027.*be 02/01/2027'],
  [DAY, '02/01/2027', '31/02/2027', ':3: .*"31/02/2027".*DD/MM/YYYY'],
  [DAY, '02/01/2027', '02/01/27', ':3: .*not a date'],
  [DAY, 'Day 1', 'Rest: a gift', ':2: .*Broken YAML.*quotes'],
  [DAY, 'Day 1', '*Rest*', '.*Broken YAML'],
  [DAY, 'Day 1', '', ':2: .*"title" is empty'],
  [DAY, /---\n/g, '', ':1: .*title and date'],
  [DAY, 'Body.', '', ': .*no text'],
  [BIBLE, 'GEN 1:3 ', '', ':3: .*one verse to a line'],
  [BIBLE, 'GEN 1:3 ', 'GEN 1:2 ', ':3: .*GEN 1:2 appears twice'],
  [BIBLE, /[^]*/, '<html>', '.*no such line'],
])('%s with %s changed to "%s" stops the build', (file, from, to, message) => {
  space.edit(file, from, to);
  expectErrors(`${file}${message}`);
});

test.each([DAY, WEEK, QUARTER, BIBLE, 'en/2027-01/02'])(
  'a missing %s is one error',
  file => {
    space.remove(file);
    expectErrors(`${file}: .*missing`);
  },
);

test('a week past the end of its quarter is not dropped in silence', () => {
  space.edit(QUARTER, '08/01/2027', '01/01/2027');
  expectErrors('en/2027-01/02: .*after "end_date"');
});

test('quarters may not overlap', () => {
  space.addQuarter('en/2027-02', {start: '2027-01-02'});
  expectErrors(`en/2027-02/info.yml: .*${QUARTER}`);
});

test.each(['latin1', 'utf16le'])('a file saved as %s is named', encoding => {
  space.write(DAY, Buffer.from(`${space.read(DAY)}Fé.`, encoding));
  expectErrors(`${DAY}: .*not UTF-8`);
});

test('cited verses that are absent or empty are named with the citing line', () => {
  space.edit(BIBLE, 'Words of gen 2:3.', '');
  space.edit(DAY, 'Body.', 'Read Gen. 2:2, 3\nand then John 3:16–18.');
  expectErrors(
    `${DAY}:6: .*cites Genesis 2:3, which .*small.txt lacks`,
    `${DAY}:7: .*John 3:16 and 2 more verses`,
  );
});

test('a damaged list of recordings is named', () => {
  space.write('narration.json', '{"en":');
  expectErrors('narration.json: .*damaged');
});

test('a source with no quarter says what it should hold', () => {
  space.remove('en/2027-01');
  expectErrors('No lessons here.*en/2027-01/info.yml');
});

test('one problem hides no other', () => {
  space.addQuarter('es/2027-01');
  space.edit(QUARTER, '"A Quarter"', '"A Quarter');
  space.edit(DAY, '02/01/2027', '03/01/2027');
  space.edit(DAY, 'Day 1', '');
  space.edit(DAY, 'Body.', 'John 3:16');
  space.remove('es/2027-01/01/04.md');
  expectErrors('YAML', 'is empty', 'position', 'lacks', 'es/2027-01/01/04.md');
});
