import {mediaUrl, readMediaHost} from '../../logic/mediaHost.js';

test.each([
  ['', null],
  [undefined, null],
  [' https://media.example/berea/ ', 'https://media.example/berea'],
])('the setting %j gives %j', (setting, host) => {
  expect(readMediaHost(setting)).toBe(host);
});

test.each([
  'http://media.example',
  'media.example',
  'https://media.example/?key=1',
])('%s is refused', setting => {
  expect(() => readMediaHost(setting)).toThrow(
    /mediaHost in app.json must be an HTTPS/,
  );
});

test('each part of a path is escaped', () => {
  expect(mediaUrl('https://m.example', 'áudio/a b#1.mp3')).toBe(
    'https://m.example/%C3%A1udio/a%20b%231.mp3',
  );
});
