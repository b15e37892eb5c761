import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {
  HEAD_BYTES,
  isWholeAnswer,
  startsLikeAudio,
} from '../../../logic/narration/audioFile.js';
import {fileNameOf, keyOf, keyOfFile} from '../../../logic/narration/tracks.js';

test('any path gives a plain file name that leads back to its day and changes with the path', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme', minLength: 1}), audioPath => {
      const day = {language: 'pt', id: '2027-Q1-w02-d5', audioPath};
      const name = fileNameOf(day);
      expect(name).toMatch(/^[\w-]+\.\w+$/);
      expect(keyOfFile(name)).toBe(keyOf(day));
      expect(fileNameOf({...day, audioPath: `2/${audioPath}`})).not.toBe(name);
    }),
  );
});

test.each([
  ['the sample', readFileSync('dev/media/sample-en.mp3', 'latin1'), true],
  ['a bare MP3 frame', '\xff\xf3\x40\xc4', true],
  ['an M4A file', '\0\0\0\x1cftypM4A ', true],
  ['a web page', '\n<!DOCTYPE html>', false],
  ['a web page in UTF-16', '\xff\xfe<\0h\0t\0m\0l\0', false],
  ['an error in JSON', '{"error":"ID3"}', false],
  ['a picture', '\xff\xd8\xff\xe0', false],
])('tells whether %s is audio', (_, content, isAudio) => {
  expect(startsLikeAudio(content.slice(0, HEAD_BYTES))).toBe(isAudio);
});

test('an answer shorter than its stated length is not whole', () => {
  expect(isWholeAnswer({status: 200, bytes: 99, totalBytes: 100})).toBe(false);
  expect(isWholeAnswer({status: 200, bytes: 99, totalBytes: -1})).toBe(true);
});
