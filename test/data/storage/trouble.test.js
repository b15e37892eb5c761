import {
  openStorage,
  selectStorageProblem,
} from '../../../data/state/openStorage.js';
import {
  chooseSettings,
  selectTheme,
} from '../../../data/state/settingsSlice.js';
import {
  addHighlight,
  clearStudy,
  saveAnswer,
} from '../../../data/state/studyActions.js';
import {selectSaveStatus} from '../../../data/state/studySelectors.js';
import {settle, startStudy, storageOver} from '../../support/studyApp.js';

jest.useFakeTimers();

const HIGHLIGHTS = 'highlights/en/2027-Q1-w02-d5';
let disk;
let fails;

async function restart() {
  jest.clearAllTimers();
  const app = await startStudy(
    storageOver(disk, (method, key) => {
      if (fails(method, key)) {
        throw new Error('Disk trouble');
      }
    }),
  );
  const day = await app.openDay();
  await settle();
  return {app, day, problem: () => selectStorageProblem(app.getState())};
}

beforeEach(async () => {
  disk = new Map();
  fails = () => false;
  const {app, day} = await restart();
  app.dispatch(chooseSettings({theme: 'dark'}));
  app.dispatch(saveAnswer(day, day.blocks[1], 'first'));
  app.dispatch(saveAnswer(day, day.blocks[3], 'second'));
  app.dispatch(addHighlight(day, day.blocks[0], {start: 0, end: 4}, 'green'));
  await settle();
});

test('a failed write is shown, keeps its text and is tried again', async () => {
  const {app, day, problem} = await restart();
  const status = () =>
    selectSaveStatus(app.getState(), app.answerTo(day, day.blocks[1]));
  fails = method => method === 'setItem';
  app.dispatch(saveAnswer(day, day.blocks[1], 'changed'));
  expect(status()).toBe('saving');
  await settle();
  expect([status(), problem()]).toEqual(['failed', 'unsaved']);

  fails = () => false;
  await settle(2000);
  expect([status(), problem()]).toEqual(['saved', null]);
  expect((await restart()).app.answerTo(day, day.blocks[1]).text).toBe(
    'changed',
  );
});

test.each(['{"id":"cut sho', '', 'null', '{"text":7}'])(
  'the damaged answer %j is set aside, and the rest opens',
  async damage => {
    const key = [...disk.keys()].find(name =>
      disk.get(name).includes('"first"'),
    );
    disk.set(key, damage);
    const {app, day, problem} = await restart();

    expect(app.answerTo(day, day.blocks[3]).text).toBe('second');
    expect(app.colouredWords(day)).toEqual([['green', 'Rest']]);
    expect(problem()).toBe('damaged');
    expect([...disk].filter(([name]) => name.includes(key))).toEqual([
      [expect.stringMatching(/^damaged\//), damage],
    ]);
  },
);

test('a damaged record is not overwritten until its copy is stored', async () => {
  disk.set(HIGHLIGHTS, 'broken');
  fails = (_method, key) => String(key).startsWith('damaged/');
  const {app, day} = await restart();
  app.dispatch(addHighlight(day, day.blocks[0], {start: 5, end: 8}, 'pink'));
  await settle(5000);
  expect(disk.get(HIGHLIGHTS)).toBe('broken');

  fails = () => false;
  await settle(2000);
  expect([...disk.values()]).toContain('broken');
  expect(disk.get(HIGHLIGHTS)).toContain('pink');
});

test.each([
  ['the list of keys', method => method === 'getAllKeys'],
  ['any record', method => method === 'multiGet'],
  [
    'the week',
    (method, keys) => method === 'multiGet' && keys.includes(HIGHLIGHTS),
  ],
])(
  'failing to read %s is not taken for an empty store',
  async (_name, failing) => {
    fails = failing;
    const {app, day, problem} = await restart();
    expect(problem()).toBe('unreadable');
    app.dispatch(addHighlight(day, day.blocks[0], {start: 5, end: 8}, 'pink'));
    app.dispatch(chooseSettings({textSizePt: 20}));
    await settle();

    fails = () => false;
    await app.dispatch(openStorage());
    expect(problem()).toBeNull();
    expect(app.colouredWords(day)).toEqual([['green', 'Rest']]);
    expect(selectTheme(app.getState())).toBe('dark');
  },
);

test('data from a newer version is left untouched', async () => {
  disk.set('format', '2').set(HIGHLIGHTS, 'a shape from the future');
  const before = new Map(disk);
  const {app, day, problem} = await restart();
  app.dispatch(addHighlight(day, day.blocks[0], {start: 0, end: 8}, 'pink'));
  app.dispatch(chooseSettings({theme: 'light'}));
  app.dispatch(clearStudy());
  await settle(5000);
  expect(problem()).toBe('newer');
  expect(disk).toEqual(before);
});

test('after clearing, nothing pending, failed or set aside is left', async () => {
  disk.set(HIGHLIGHTS, 'broken');
  const {app, day} = await restart();
  fails = method => method === 'setItem';
  app.dispatch(saveAnswer(day, day.blocks[1], 'failing'));
  app.pendingEdits.schedule('box', () =>
    app.dispatch(saveAnswer(day, day.blocks[3], 'pending')),
  );
  app.dispatch(clearStudy());
  fails = () => false;
  await settle(5000);
  expect([...disk.keys()].sort()).toEqual(['format', 'settings']);
});
