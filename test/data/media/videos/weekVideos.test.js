import {setImmediate} from 'node:timers/promises';
import {gzipSync} from 'node:zlib';
import lessons from '../../../../data/lessons/built/lessons.json';
import {createListClient} from '../../../../data/media/videos/listClient.js';
import {loadWeekVideos} from '../../../../data/media/videos/weekVideos.js';
import {createRuntime} from '../../../../data/runtime.js';
import {startServer} from '../../../support/loopback.js';
import {storageOver} from '../../../support/studyApp.js';
import {videoOf} from '../../../support/videos.js';

const WEEK = `${lessons.en.quarters[0].id}-w02`;
const KEY = `videos/en/${WEEK}`;
const OLD = [videoOf('old', {title: 'Lição “um” 🎬'})];
const NEW = [videoOf('new')];

const send =
  (body, status = 200, headers = {}) =>
  response =>
    response.writeHead(status, headers).end(body);
const sendList = (list, status) => send(JSON.stringify(list), status);
const listOfBytes = size => JSON.stringify(NEW).padEnd(size);

let server, answer, disk;

beforeEach(async () => {
  disk = new Map();
  answer = sendList(OLD);
  server = await startServer((_, response) => answer(response));
});
afterEach(() => server.close());

/** Launches the app on the same storage, `hours` into the test, and opens the week's videos. */
async function openVideos({
  hours = 0,
  language = 'en',
  timeoutMs,
  onOldList,
  ...services
} = {}) {
  const runtime = createRuntime({
    storage: storageOver(disk),
    lessons,
    now: () => new Date(Date.UTC(2027, 0, 7) + hours * 3600000),
    preferredLanguages: () => ['en'],
    videos: {getVideoList: createListClient(server.url, {timeoutMs})},
    ...services,
  });
  const week = runtime.editionFor(language).week(WEEK);
  const result = await loadWeekVideos(runtime, week, onOldList);
  await setImmediate();
  return result;
}

test('a list is fetched once for each week and language, and again after 24 hours', async () => {
  expect(await openVideos()).toEqual({videos: OLD, isUnreachable: false});
  answer = sendList(NEW);
  expect((await openVideos({language: 'es'})).videos).toEqual(NEW);
  expect((await openVideos({hours: 23.75})).videos).toEqual(OLD);

  const onOldList = jest.fn();
  expect((await openVideos({hours: 24, onOldList})).videos).toEqual(NEW);
  expect(onOldList).toHaveBeenCalledWith(OLD);
  await openVideos({hours: 47});
  expect(server.requests.map(({method, url}) => `${method} ${url}`)).toEqual(
    ['en', 'es', 'en'].map(language => `GET /videos/${language}/${WEEK}.json`),
  );
});

test('a list that the maintainer emptied replaces the saved one', async () => {
  await openVideos();
  answer = sendList([]);
  expect(await openVideos({hours: 25})).toEqual({
    videos: [],
    isUnreachable: false,
  });
  expect(JSON.parse(disk.get(KEY)).videos).toEqual([]);
});

test.each([
  ['a byte order mark and CRLF', `\ufeff${JSON.stringify(NEW)}\r\n`],
  ['a bad entry', JSON.stringify([{id: 'half'}, ...NEW])],
  ['exactly 1 MB', listOfBytes(1000000)],
])('a list with %s shows its videos', async (_, body) => {
  answer = send(body);
  expect((await openVideos()).videos).toEqual(NEW);
});

test.each([
  ['404', sendList(NEW, 404)],
  ['500', sendList(NEW, 500)],
  ['206', sendList(NEW, 206)],
  ['a Wi-Fi sign-in page', send('<html>Sign in</html>')],
  ['an empty body', send('')],
  ['an object', sendList({videos: NEW})],
  ['a list with no usable entry', sendList([{id: 'half'}])],
  ['a byte over 1 MB', send(listOfBytes(1000001))],
  [
    '1 MB passed in two-byte letters',
    sendList([videoOf('a', {title: 'é'.repeat(500000)})]),
  ],
  [
    '2 MB once unzipped',
    send(gzipSync(listOfBytes(2000000)), 200, {'Content-Encoding': 'gzip'}),
  ],
  ['a dropped connection', response => response.destroy()],
  ['no answer', () => {}, 50],
  ['a body that never ends', response => response.write('['), 50],
])(
  '%s is unreachable, and leaves the saved list',
  async (_, failure, timeoutMs = 15000) => {
    await openVideos();
    const before = new Map(disk);
    answer = failure;
    expect(await openVideos({hours: 500, timeoutMs})).toEqual({
      videos: OLD,
      isUnreachable: true,
    });
    expect(await openVideos({language: 'pt', timeoutMs})).toEqual({
      videos: null,
      isUnreachable: true,
    });
    expect(disk).toEqual(before);
  },
);

test('with no media host there are no videos and no request', async () => {
  disk.set(KEY, JSON.stringify({fetchedAt: 0, videos: OLD}));
  expect(await openVideos({videos: null})).toEqual({
    videos: [],
    isUnreachable: false,
  });
  expect(server.requests).toEqual([]);
});

test('videos show when storage cannot be opened', async () => {
  const storage = storageOver(disk, () => Promise.reject(new Error('Locked')));
  expect((await openVideos({storage})).videos).toEqual(OLD);
});

test('saving drops damaged lists and those of weeks no longer bundled, and nothing else', async () => {
  await openVideos({language: 'es'});
  disk.set('damaged/an answer/1', 'Faith grows');
  const kept = [...disk.keys()];
  for (const key of [
    KEY,
    'videos/en/2001-Q1-w01',
    `videos/fr/${WEEK}`,
    'videos/stray',
  ]) {
    disk.set(key, '{"videos":');
  }
  expect((await openVideos()).videos).toEqual(OLD);
  expect([...disk.keys()].sort()).toEqual([...kept, KEY].sort());
  expect(JSON.parse(disk.get(KEY)).videos).toEqual(OLD);
});
