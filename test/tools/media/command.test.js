import {createMediaWorkspace} from './workspace.js';

const LIST = `- id: rest
  title: Rest
  duration: 5:12
  thumbnailUrl: https://media.example/t/rest.jpg
  embedUrl: https://media.example/e/rest
`;

let project;
beforeEach(() => {
  project = createMediaWorkspace();
  project.addQuarter('es/2027-01', {weeks: 2});
});

test('--only videos writes a list for every week, and touches no audio', async () => {
  project.write('videos/es/2027-01/01.yml', '# None yet\n');
  project.write('videos/es/2027-01/02.yml', LIST);
  const {code, calls} = await project.run(['--only', 'videos']);

  expect([code, calls]).toEqual([0, []]);
  expect(project.read('media/videos/en/2027-Q1-w01.json')).toBe('[]');
  expect(project.read('media/videos/es/2027-Q1-w01.json')).toBe('[]');
  expect(JSON.parse(project.read('media/videos/es/2027-Q1-w02.json'))).toEqual([
    {
      id: 'rest',
      title: 'Rest',
      durationSec: 312,
      thumbnailUrl: 'https://media.example/t/rest.jpg',
      embedUrl: 'https://media.example/e/rest',
    },
  ]);
  expect(project.exists('narration.json')).toBe(false);
});

test('removing a week’s file empties its list', async () => {
  const args = ['--only', 'videos', '--out', project.at('a folder')];
  project.write('videos/en/2027-01/01.yml', LIST);
  await project.run(args);
  project.remove('videos/en/2027-01/01.yml');
  await project.run(args);
  expect(project.read('a folder/videos/en/2027-Q1-w01.json')).toBe('[]');
});

test('lists the mistakes of every file, and writes nothing', async () => {
  project.write('videos/en/2027-01/01.yml', LIST.replace('https', 'http'));
  project.write('videos/en/2027-01/14.yml', LIST);
  project.write('videos/es/2027-01/01.txt', LIST);
  project.write('videos/es/2027-01/02.yml', LIST);
  const {code, output} = await project.run();

  expect(code).toBe(1);
  expect(output).toContain('01.yml:4: error: Entry 1: "thumbnailUrl" is');
  expect(output).toContain('14.yml: error: This matches no week');
  expect(output).toContain('01.txt: error: A video list is a YAML file');
  expect(output).toContain('Stopped by 3 errors. Nothing was written.');
  expect(project.exists('media')).toBe(false);
});

test('stops at a broken lesson', async () => {
  project.remove('en/2027-01/01/04.md');
  const {code, output} = await project.run();
  expect(code).toBe(1);
  expect(output).toContain('04.md: error: This file is missing.');
});

test.each([
  [['--only', 'video'], '--only takes videos or audio'],
  [['--recordings', 'no-such-folder'], '--recordings: there is no folder'],
  [['--out='], '--out needs a value'],
  [['--force'], "Unknown option '--force'"],
])('refuses %j', async (args, message) => {
  const {code, output} = await project.run(args);
  expect(code).toBe(1);
  expect(output).toContain(message);
  expect(output).toContain('Usage: npm run media');
});
