import {createMediaWorkspace} from './workspace.js';

const RECORDING = 'recordings/en/2027-01/01/03.wav';

let project;
beforeEach(() => {
  project = createMediaWorkspace();
});

const soundOf = weekday =>
  project.read(`media/${project.entry(weekday).path}`).trim();

test('speaks every day, and the lesson build picks the files up', async () => {
  project.edit('en/2027-01/01/03.md', 'Body.', 'Read Gen. 2:2, 3.');
  const {code, output} = await project.run();

  expect(code).toBe(0);
  expect(output).toMatch(/\[7\/7\] en\/2027-01\/01\/0\d spoken, 1:00/);
  expect(soundOf(2)).toBe('Day 3\n\nRead Genesis, chapter 2, verses 2 and 3.');
  const [quarter] = project.build().lessons.en.quarters;
  expect(JSON.parse(quarter.outline).weeks[0].days[2]).toMatchObject({
    audioPath: expect.stringMatching(/^audio\/en\/2027-Q1-w01-d2-\w{10}\.mp3$/),
    audioDurationSec: 60,
  });
});

test('a run with nothing to make needs no program and writes nothing', async () => {
  await project.run();
  const {code, calls, output} = await project.run();

  expect([code, calls]).toEqual([0, []]);
  expect(output).toContain('Audio: 0 made, 7 unchanged.');
  expect(output).toContain('Video lists: 0 written');
  expect(output).not.toContain('Wrote');
});

test('an edited day alone gets a new path, and no file is removed', async () => {
  await project.run();
  const before = project.entry(2).path;
  project.write('media/audio/en/hymn.mp3', 'mine');
  project.edit('en/2027-01/01/03.md', 'Body.', 'Other words.');

  expect((await project.run()).output).toContain('1 made, 6 unchanged');
  expect(project.entry(2).path).not.toBe(before);
  expect(project.exists(`media/${before}`)).toBe(true);
  expect(project.read('media/audio/en/hymn.mp3')).toBe('mine');
});

test('a file that was cut short is made again', async () => {
  await project.run();
  project.write(`media/${project.entry(2).path}`, ' '.repeat(90000));

  expect((await project.run()).output).toContain('1 made, 6 unchanged');
  expect(soundOf(2)).toBe('Day 3\n\nBody.');
});

test('a recording replaces speech without espeak-ng, and each take has its own path', async () => {
  await project.run();
  const paths = new Set([project.entry(2).path]);
  for (const take of ['take 1', 'take 2']) {
    project.write(RECORDING, take);
    await project.run([], {without: ['espeak-ng']});
    expect(soundOf(2)).toBe(take);
    paths.add(project.entry(2).path);
  }
  expect(paths.size).toBe(3);
});

describe('in a clone without the recordings', () => {
  let recorded;
  beforeEach(async () => {
    project.write(RECORDING, 'a reader');
    await project.run();
    recorded = project.entry(2);
    project.remove('recordings');
    project.remove('media');
  });

  test('a recorded day keeps its audio', async () => {
    const {output} = await project.run();
    expect(output).toContain('Kept the listed audio of 1 recorded day');
    expect(project.entry(2)).toEqual(recorded);
  });

  test('a recorded day with a new title stops the run', async () => {
    project.edit('en/2027-01/01/03.md', 'Day 3', 'Rest');
    const {code, output} = await project.run();
    expect(code).toBe(1);
    expect(output).toContain('recorded under the title "Day 3"');
    expect(project.entry(2)).toEqual(recorded);
  });
});

test('lists each recording that matches no day or shares one, but not litter', async () => {
  const strays = ['en/2027-01/01/08.wav', 'en/2027-01/1/3.wav', 'monday.wav'];
  const others = ['en/2027-01/01/03.M4A', '.DS_Store', 'en/Thumbs.db'];
  [...strays, ...others].forEach(name =>
    project.write(`recordings/${name}`, 'x'),
  );
  project.write(RECORDING, 'x');
  const {code, output} = await project.run();

  expect(code).toBe(1);
  strays.forEach(name =>
    expect(output).toContain(`${name}: error: This matches no day`),
  );
  expect(output).toContain('03.wav: error: This day also has 03.M4A');
  expect(output).toContain('Stopped by 4 errors');
  expect(project.exists('media')).toBe(false);
});

test.each([
  ['damaged', 'ffmpeg failed (1). Invalid data'],
  ['', 'There is less than a second of sound'],
])(
  'the recording "%s" is named, and the other days’ work is kept',
  async (sound, message) => {
    project.write(RECORDING, sound);
    const {code, output} = await project.run();

    expect(code).toBe(1);
    expect(output).toContain(`03.wav: error: ${message}`);
    expect(project.exists('narration.json')).toBe(false);
    project.write(RECORDING, 'mended');
    expect((await project.run()).output).toContain('1 made, 6 unchanged');
  },
);

test.each(['espeak-ng', 'ffmpeg'])(
  'says how to get %s, before writing anything',
  async name => {
    const {code, output} = await project.run([], {without: [name]});

    expect(code).toBe(1);
    expect(output).toContain(`apt install ${name}`);
    expect(output).toContain('--only videos');
    expect(project.exists('media')).toBe(false);
  },
);
