import {execFile} from 'node:child_process';
import fs from 'node:fs';
import {promisify} from 'node:util';
import {createWorkspace} from './workspace.js';

const DAY = 'en/2027-01/01/02.md';
const UP_TO_DATE = 'Lessons are up to date.\n';
let space;

beforeEach(() => {
  space = createWorkspace();
  space.addQuarter('en/2027-01');
});

const lessons = (...args) =>
  promisify(execFile)(process.execPath, [
    'tools/lessons/cli.js',
    `--source=${space.source}`,
    `--out=${space.at('out')}`,
    `--bible=en=${space.bible}`,
    ...args,
  ]).then(
    output => ({...output, code: 0}),
    failure => failure,
  );

test('it prints a summary, and reports links and warnings on request', async () => {
  space.edit(DAY, 'Body.', '`Read Gen. 2:1, 4.`\n\n![](map.png)\n\nMark 99:1');
  const {code, stdout, stderr} = await lessons();
  expect(code).toBe(0);
  expect(stdout).toMatch(
    /^en: 1 quarter, 7 days, 1 question, 1 link, 2 verses, 2 warnings, \d+ kB\n/,
  );
  expect(stderr).toContain(`${DAY}:10: warning: "Mark 99:1" is not linked`);

  await lessons('--report', space.at('proof/report.json'));
  expect(JSON.parse(space.read('proof/report.json'))).toEqual({
    links: [{file: DAY, label: 'Gen. 2:1, 4', osis: 'Gen.2.1,Gen.2.4'}],
    warnings: [
      {file: DAY, line: 8, message: expect.stringContaining('map.png')},
      {file: DAY, line: 10, message: expect.stringContaining('Mark 99:1')},
    ],
  });
});

test('a failed build lists its errors and keeps the last good output', async () => {
  await lessons();
  const good = space.read('out/lessons.json');
  space.remove(DAY);
  space.remove('en/2027-01/01/07.md');
  const {code, stderr} = await lessons();
  expect(code).toBe(1);
  expect(stderr).toMatch(
    /02\.md: error.*\n.*07\.md: error.*\nStopped by 2 errors/,
  );
  expect(space.read('out/lessons.json')).toBe(good);
});

test('it builds again only after a change', async () => {
  await lessons();
  expect((await lessons()).stdout).toBe(UP_TO_DATE);
  space.edit(DAY, 'Body.', 'Soul.');
  await lessons();
  expect(space.read('out/lessons.json')).toContain('Soul.');
});

test('builds that run at once leave one whole output, and other files alone', async () => {
  space.write('out/notes.txt', 'Mine');
  const results = await Promise.all([lessons(), lessons(), lessons()]);
  expect(results.map(({code}) => code)).toEqual([0, 0, 0]);
  expect(JSON.parse(space.read('out/lessons.json'))).toHaveProperty('en');
  expect(fs.readdirSync(space.at('out')).sort()).toEqual([
    'lessons.json',
    'lessons.stamp',
    'notes.txt',
  ]);
});

test.each([
  ['--sorce=x', 'Unknown option'],
  ['--out=', '--out needs a value'],
  ['--source=HERE/nowhere', 'there is no folder'],
  ['--bible=fr=x.txt', 'LANG is one of en, es, pt'],
  ['--bible=es=HERE/nowhere.txt', 'there is no file'],
  ['--out=HERE/bibles/small.txt', '--out takes a folder'],
  ['--out=HERE/bibles/small.txt/out', 'File system error'],
  ['--report=HERE', '--report takes a file'],
])('%s gets a plain message', async (option, message) => {
  const {code, stderr} = await lessons(option.replace('HERE', space.source));
  expect(code).toBe(1);
  expect(stderr).toContain(message);
  expect(stderr).not.toMatch(/^\s+at /m);
});
