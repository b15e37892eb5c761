import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {DOWNLOAD_STALL_MS} from '../../../../data/media/narration/download.js';
import {phoneFiles} from '../../../../device/audio/phoneFiles.js';
import {nodeFs} from '../../../device/audio/nodeFs.js';
import {startServer} from '../../../support/loopback.js';
import {settle} from '../../../support/studyApp.js';
import {narratedLessons, RECORDING, startListening} from './listening.js';

jest.mock(
  'react-native-fs',
  () => require('../../../device/audio/nodeFs.js').nodeFs,
);

const WHOLE_WEEK = [0, 1, 2, 3, 4, 5, 6];
const HEADERS = {
  'Content-Type': 'audio/mpeg',
  'Content-Length': RECORDING.length,
};

const whole = response => response.writeHead(200, HEADERS).end(RECORDING);
const half = (response, then) =>
  response.writeHead(200, HEADERS).write(RECORDING.slice(0, 5000), then);

let server, answer, app;

const onDisk = () => readdirSync(`${nodeFs.DocumentDirectoryPath}/narration`);
const save = () => app.narrator.weeks.save(app.week);
const start = lessons =>
  startListening({host: server.url, files: phoneFiles, lessons});
const shareReaches = share =>
  new Promise(resolve =>
    app.runtime.store.subscribe(
      () => app.weekSave()?.share >= share && resolve(),
    ),
  );

beforeEach(async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  nodeFs.DocumentDirectoryPath = mkdtempSync(`${tmpdir()}/berea-`);
  answer = whole;
  server = await startServer((request, response) =>
    answer(response, request.url),
  );
  app = await start();
});

afterEach(async () => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
  await server.close();
  rmSync(nodeFs.DocumentDirectoryPath, {recursive: true});
});

test('saves a week with rising progress, finds it after a restart, and removes it', async () => {
  const shares = [];
  app.runtime.store.subscribe(
    () => app.weekSave() && shares.push(app.weekSave().share),
  );
  await save();
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect([shares[0], shares.at(-1), app.weekSave()]).toEqual([0, 1, undefined]);

  app = await start();
  await save();
  expect([app.savedDays(), server.requests.length]).toEqual([WHOLE_WEEK, 7]);
  await app.narrator.weeks.remove(app.week);
  expect([app.savedDays(), onDisk()]).toEqual([[], []]);
});

test.each([
  ['a 404', response => response.writeHead(404).end('Not found')],
  ['a 500', response => response.writeHead(500, HEADERS).end(RECORDING)],
  ['a 206', response => response.writeHead(206, HEADERS).end(RECORDING)],
  ['an empty answer', response => response.end()],
  [
    'a sign-in page labelled as audio',
    response =>
      response
        .setHeader('Content-Type', 'audio/mpeg')
        .end('<!doctype html><h1>Hotel Wi-Fi</h1>'),
  ],
  ['a cut connection', response => half(response, () => response.destroy())],
  ['a hang-up', response => response.destroy()],
])(
  'keeps nothing of %s, gives up soon, and succeeds on a retry',
  async (_, badAnswer) => {
    answer = badAnswer;
    await save();
    expect([app.weekSave(), app.savedDays(), onDisk()]).toEqual([
      {failure: 'unreachable'},
      [],
      [],
    ]);
    expect(server.requests).toHaveLength(2);

    answer = whole;
    await save();
    expect([app.weekSave(), app.savedDays()]).toEqual([undefined, WHOLE_WEEK]);
  },
);

test('a stalled day is given up, the others are saved, and a retry fetches only that day', async () => {
  answer = (response, url) => (url.includes('-d2') ? half : whole)(response);
  const saving = save();
  await shareReaches(2.4 / 7);
  await settle(DOWNLOAD_STALL_MS);
  await saving;
  expect([app.weekSave(), app.savedDays()]).toEqual([
    {failure: 'unreachable'},
    [0, 1, 3, 4, 5, 6],
  ]);
  expect(onDisk()).toHaveLength(6);

  answer = whole;
  await save();
  expect([app.savedDays(), server.requests.length]).toEqual([WHOLE_WEEK, 8]);
});

test('cancel hangs up, keeps the finished days and leaves no part', async () => {
  const hungUp = new Promise(resolve => {
    answer = (response, url) =>
      url.includes('-d2')
        ? half(response.on('close', resolve))
        : whole(response);
  });
  const saving = save();
  await shareReaches(2.4 / 7);
  app.narrator.weeks.cancel(app.week);
  await Promise.all([saving, hungUp]);
  expect([app.weekSave(), app.savedDays()]).toEqual([undefined, [0, 1]]);
  expect([onDisk().length, server.requests.length]).toEqual([2, 3]);
});

test('a path with spaces, quotes and accents is saved, and plays from its file', async () => {
  const pathOf = (language, id) =>
    id.endsWith('d5') ? 'áudio/Lição "2" #5?.mp3' : null;
  app = await start(narratedLessons({pathOf}));
  await save();
  expect(server.requests.map(({url}) => url)).toEqual([
    '/%C3%A1udio/Li%C3%A7%C3%A3o%20%222%22%20%235%3F.mp3',
  ]);
  app.narrator.play(app.thursday);
  await settle();
  expect(readFileSync(new URL(app.player.track.url).pathname, 'latin1')).toBe(
    RECORDING,
  );
});

test('a full disk is named as the cause', async () => {
  jest.spyOn(nodeFs, 'moveFile').mockRejectedValue(new Error('ENOSPC'));
  jest.spyOn(nodeFs, 'getFSInfo').mockResolvedValue({freeSpace: 4096});
  await save();
  expect([app.weekSave(), onDisk()]).toEqual([{failure: 'noSpace'}, []]);
});

test('a download that iOS only calls resumable counts as failed', async () => {
  jest.spyOn(nodeFs, 'downloadFile').mockImplementation(({resumable}) => {
    setImmediate(resumable);
    return {jobId: 0, promise: new Promise(() => {})};
  });
  await save();
  expect(app.weekSave()).toEqual({failure: 'unreachable'});
});
