import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {mediaPlugin} from '../../../dev/server/mediaPlugin.js';
import {startServer} from '../../support/loopback.js';

let root, server;

beforeAll(async () => {
  root = mkdtempSync(`${tmpdir()}/berea-`);
  mkdirSync(`${root}/media/audio/pt`, {recursive: true});
  writeFileSync(`${root}/media/audio/pt/lição 1.mp3`, '0123456789');
  writeFileSync(`${root}/outside.mp3`, 'private');
  const use = jest.fn();
  mediaPlugin(`${root}/media`).configureServer({middlewares: {use}});
  server = await startServer((request, response) =>
    use.mock.calls[0][1](request, response, () =>
      response.writeHead(404).end(),
    ),
  );
});

afterAll(async () => {
  await server.close();
  rmSync(root, {recursive: true});
});

test.each([
  [{}, 200, '0123456789'],
  [{Range: 'bytes=7-'}, 206, '789'],
  [{Range: 'bytes=0-0'}, 206, '0'],
  [{Range: 'bytes=10-'}, 416, ''],
])(
  'serves a built recording to a request with %j',
  async (headers, status, body) => {
    const response = await fetch(`${server.url}/audio/pt/lição 1.mp3`, {
      headers,
    });
    expect([response.status, await response.text()]).toEqual([status, body]);
  },
);

test('serves the sample of the language for a recording that is not built', async () => {
  const response = await fetch(`${server.url}/audio/es/day.mp3`);
  expect(
    Buffer.from(await response.arrayBuffer()).equals(
      readFileSync('dev/media/sample-es.mp3'),
    ),
  ).toBe(true);
});

test('serves nothing from outside its folder', async () => {
  const response = await fetch(
    `${server.url}/audio/pt/..%2F..%2F..%2Foutside.mp3`,
  );
  expect(response.status).toBe(404);
});
