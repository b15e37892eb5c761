import fc from 'fast-check';
import {isFresh, usableVideos} from '../../../logic/videos/videoList.js';
import {videoOf} from '../../support/videos.js';

const [first, last] = [videoOf('a'), videoOf('z')];

test.each([
  {id: ''},
  {id: 7},
  {id: 'a'},
  {title: ' \n'},
  {title: undefined},
  {durationSec: -1},
  {durationSec: 1.5},
  {durationSec: '312'},
  {thumbnailUrl: 'http://media.example/t.jpg'},
  {thumbnailUrl: 'file:///t.jpg'},
  {embedUrl: 'data:text/html,hello'},
  {embedUrl: 'https://'},
  {embedUrl: 'https://media.example@other.example/'},
  {embedUrl: 'https://media.example\\.other.example/'},
])('an entry with %j is skipped and the rest show', fields => {
  expect(usableVideos([first, videoOf('m', fields), last])).toEqual([
    first,
    last,
  ]);
});

test('any other JSON among the entries leaves the videos in their order', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue()), others => {
      expect(usableVideos([first, ...others, last])).toEqual([first, last]);
    }),
  );
});

test('an unknown field is accepted but not kept', () => {
  expect(usableVideos([{...first, speaker: 'Ana'}])).toEqual([first]);
});

test('only an empty list means that there are no videos', () => {
  expect(usableVideos([])).toEqual([]);
  for (const body of [null, '', {videos: []}, [1, 2]]) {
    expect(() => usableVideos(body)).toThrow('video list');
  }
});

test('a list is fresh for 24 hours from when it was fetched, and not before', () => {
  const day = 86400000;
  expect([-1, 0, day - 1, day].map(age => isFresh(5000, 5000 + age))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});
