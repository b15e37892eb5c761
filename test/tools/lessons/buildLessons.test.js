import fs from 'node:fs';
import {createWorkspace} from './workspace.js';

const DAY = 'en/2027-01/01/01.md';
let space;

beforeEach(() => {
  space = createWorkspace();
  space.addQuarter('en/2027-01');
});

const english = () => space.build().lessons.en;
const outline = () => JSON.parse(english().quarters[0].outline);
const firstWeek = () => JSON.parse(english().weeks['2027-Q1-w01']);

test('a quarter is outlined with its ids, dates and credits', () => {
  space.edit(
    'en/2027-01/info.yml',
    /$/,
    'human_date: Winter\ndescription: About it\nsplash: true\ncredits:\n  - name: Editor\n    value: Ana\n',
  );
  expect(english().quarters).toEqual([
    {
      id: '2027-Q1',
      title: 'A Quarter',
      humanDate: 'Winter',
      startDate: '2026-12-26',
      endDate: '2027-01-01',
      outline: expect.any(String),
    },
  ]);
  const {weeks, ...about} = outline();
  expect(about).toEqual({
    description: 'About it',
    credits: [{name: 'Editor', value: 'Ana'}],
  });
  expect(weeks[0]).toMatchObject({
    id: '2027-Q1-w01',
    index: 1,
    title: 'Week 1',
    startDate: '2026-12-26',
    videoListPath: 'videos/en/2027-Q1-w01.json',
  });
  expect(weeks[0].days[6]).toEqual({
    id: '2027-Q1-w01-d6',
    date: '2027-01-01',
    weekday: 6,
    title: 'Day 7',
    audioPath: null,
    audioDurationSec: null,
  });
});

test('quarters keep their own lengths, oldest first, in each language that has them', () => {
  space.addQuarter('en/2026-04', {start: '2026-10-03', weeks: 12});
  space.addQuarter('pt/2027-02', {start: '2027-03-27', weeks: 14});
  const {lessons} = space.build();
  const lengths = ({quarters}) =>
    quarters.map(each => [each.id, JSON.parse(each.outline).weeks.length]);
  expect(Object.keys(lessons)).toEqual(['en', 'pt']);
  expect(lengths(lessons.en)).toEqual([
    ['2026-Q4', 12],
    ['2027-Q1', 1],
  ]);
  expect(lengths(lessons.pt)).toEqual([['2027-Q2', 14]]);
  expect(JSON.parse(lessons.pt.weeks['2027-Q2-w14']).days).toHaveLength(7);
  expect(lessons.pt.quarters[0].humanDate).toMatch(/março.*julho de 2027/);
});

test('a reference links across italics, and only cited verses are bundled', () => {
  space.edit(DAY, 'Body.', 'See _Gen._ 1:31–2:1.\n\nThen read Gen. 2:1.');
  const {days, refs} = firstWeek();
  const refId = 'Gen.1.31-Gen.2.1';
  expect(days[0][0]).toEqual({
    id: expect.stringMatching(/^[a-z0-9]{8}$/),
    type: 'paragraph',
    text: 'See Gen. 1:31–2:1.',
    refs: [{start: 4, end: 17, refId}],
    marks: [{start: 4, end: 8, style: 'italic'}],
  });
  expect(refs[refId].label).toBe('Genesis 1:31–2:1');
  expect(english().chapters).toEqual({
    'Gen.1': '{"31":"Words of gen 1:31."}',
    'Gen.2': '{"1":"Words of gen 2:1."}',
  });
});

test('a block keeps its id when the day around it is edited', () => {
  const [{id}] = firstWeek().days[0];
  space.edit(DAY, 'Body.', '`Body.`\n\n_Body._\n\nBody.');
  const [question, ...paragraphs] = firstWeek().days[0];
  expect(paragraphs.map(block => block.id)).toEqual([id, `${id}-2`]);
  expect(question.id).not.toContain(id);
});

test('block ids stay what saved answers and highlights point at', () => {
  expect(firstWeek().days[0]).toEqual([
    {id: '6k16cqgz', type: 'paragraph', text: 'Body.'},
  ]);
});

test('nested strings are ASCII and decode to the text', () => {
  space.edit(DAY, 'Body.', '“Ação” 🕊');
  expect(english().weeks['2027-Q1-w01']).toMatch(/^[ -~]+$/);
  expect(firstWeek().days[0][0].text).toBe('“Ação” 🕊');
});

test.each(['1844', 'No', '3.10'])('the title %s stays text', title => {
  space.edit(DAY, 'Day 1', title);
  expect(outline().weeks[0].days[0].title).toBe(title);
});

test('a Bible is named by the file beside it, or else by its own', () => {
  expect(english().bible).toEqual({name: 'small.txt', credit: ''});
  space.write('bibles/small.yml', 'name: Small Bible\ncredit: Ours\n');
  expect(english().bible).toEqual({name: 'Small Bible', credit: 'Ours'});
});

test('a day gets its recording only if the title matches too', () => {
  const en = {
    '2027-Q1-w01-d0': {title: 'Day 1', path: 'a.m4a', durationSec: 140},
    '2027-Q1-w01-d1': {title: 'Older', path: 'b.m4a', durationSec: 150},
  };
  space.write('narration.json', JSON.stringify({en}));
  expect(outline().weeks[0].days.slice(0, 2)).toMatchObject([
    {audioPath: 'a.m4a', audioDurationSec: 140},
    {audioPath: null, audioDurationSec: null},
  ]);
});

test('other files are counted as skipped, and other folders are named', () => {
  space.write('en/2027-01/01/inside-story.md', space.read(DAY));
  space.write('en/2027-01/01/.DS_Store', '');
  space.write('en/2027-01-youth/info.yml', '');
  expect(space.build()).toMatchObject({
    totals: [{days: 7, skipped: 2, warnings: 1}],
    warnings: [{file: 'en/2027-01-youth'}],
  });
});

test.each([
  ['Windows line ends', text => text.replaceAll('\n', '\r\n')],
  ['a byte-order mark', text => `\ufeff${text}`],
  ['blank lines around', text => `\n\n${text}\n\n`],
  ['no last line end', text => text.trimEnd()],
  ['spaces at line ends', text => text.replaceAll('\n', ' \n')],
  ['ISO dates', text => text.replace(/(\d+)\/(\d+)\/(\d+)/g, '$3-$2-$1')],
  ['unpadded dates', text => text.replace(/0(\d\/)/g, '$1')],
  ['unquoted fields', text => text.replaceAll('"', '')],
  ['decomposed accents', text => text.normalize('NFD')],
  ['soft hyphens', text => text.replace(/Géne|Wor|Quar/g, '$&\u00ad')],
  ['ligatures', text => text.replaceAll('fi', '\ufb01')],
  ['no-break spaces', text => text.replaceAll(' ', '\u00a0')],
])('files with %s give the same result', (_, resave) => {
  space.addQuarter('es/2027-01');
  space.edit(
    'es/2027-01/01/07.md',
    'Body.',
    'Al fin,\\\nlee Génesis 2: 2.\n\n`¿Qué día?`',
  );
  const clean = space.build();
  expect(clean).toMatchObject({errors: [], links: [{osis: 'Gen.2.2'}]});
  fs.readdirSync(space.source, {recursive: true})
    .filter(name => name.includes('.'))
    .forEach(name => space.write(name, resave(space.read(name))));
  expect(space.build()).toEqual(clean);
});
