import fc from 'fast-check';
import {is} from 'superstruct';
import {clockTime} from '../../../../logic/clockTime.js';
import {Video} from '../../../../logic/videos/video.js';
import {readList} from '../../../../tools/media/videos/readList.js';
import {createWorkspace} from '../../lessons/workspace.js';

const workspace = createWorkspace();

function read(content) {
  const errors = [];
  workspace.write('01.yml', content);
  const videos = readList(workspace.at('01.yml'), {
    error: (message, line) => errors.push(`${line}: ${message}`),
  });
  return {videos, errors};
}

function entry(changes) {
  const fields = {
    title: 'Fé em ação',
    duration: '5:12',
    thumbnailUrl: 'https://media.example/t/1.jpg',
    embedUrl: 'https://media.example/e/1',
    ...changes,
  };
  const lines = Object.entries(fields).map(pair => pair.join(': '));
  return `- ${lines.join('\n  ')}\n`;
}
const SECOND = {embedUrl: 'https://media.example/e/2'};

test('gives Video records whose ids survive reordering', () => {
  const {videos, errors} = read(entry() + entry({...SECOND, title: '1844'}));
  expect(errors).toEqual([]);
  expect(videos.map(video => is(video, Video))).toEqual([true, true]);
  expect(videos[1].title).toBe('1844');
  expect(read(entry(SECOND) + entry()).videos[1]).toEqual(videos[0]);
});

test('reads any duration, as a clock time or as seconds', () => {
  fc.assert(
    fc.property(fc.nat(20000), seconds => {
      for (const duration of [seconds, clockTime(seconds)]) {
        expect(read(entry({duration})).videos[0].durationSec).toBe(seconds);
      }
    }),
    {seed: 6},
  );
});

test('reads a file as Windows and word processors save it', () => {
  const saved = entry()
    .normalize('NFD')
    .replace(/\n/g, '\r\n')
    .replace(/ /g, '\u00a0');
  expect(read(`\ufeff${saved}`)).toEqual(read(entry()));
});

test.each(['', '# None yet\n', '---\n', '[]'])('%j has no videos', text => {
  expect(read(text)).toEqual({videos: [], errors: []});
});

test.each([
  'https://www.youtube.com/watch?t=4&v=EXAMPLE',
  'https://youtu.be/EXAMPLE?t=4',
  'https://m.youtube.com/shorts/EXAMPLE',
])('offers an embed address for %s, and takes it', embedUrl => {
  const offered = read(entry({embedUrl})).errors[0].split(' ').at(-2);
  expect(offered).toBe('https://www.youtube-nocookie.com/embed/EXAMPLE');
  expect(read(entry({embedUrl: offered})).errors).toEqual([]);
});

test.each([
  ['5: Entry 1: "speaker" is unknown', entry({speaker: 'Ana'})],
  ['1: Entry 1: "title" is missing', entry({title: ''})],
  ['1: Entry 1: "title" would be cut at its "#"', entry({title: 'Lesson #2'})],
  ['1: Entry 1: "title" should be text', entry({title: '[Live]'})],
  ['2: Entry 1: "duration" is "5.12"', entry({duration: '5.12'})],
  ['2: Entry 1: "duration" is "5:72"', entry({duration: '5:72'})],
  ['must start with https://', entry({embedUrl: 'http://media.example/e/1'})],
  ['player.vimeo.com/video/0', entry({embedUrl: 'https://vimeo.com/0'})],
  ['5: Entry 2: "embedUrl" is the same as in entry 1', entry() + entry()],
  ['Entry 2: "id" is the same', entry({id: 'a'}) + entry({...SECOND, id: 'a'})],
  ['5: Entry 2: A video needs', `${entry()}- https://media.example/e/2`],
  ['Entry 2: A video needs', `${entry()}-\n`],
  ['1: Broken YAML', entry({title: 'Part 1: Faith'})],
  ['This is not a list', 'title: Rest'],
  ['not UTF-8', Buffer.from(entry(), 'latin1')],
  ['over 1 MB', entry({title: 'a'.repeat(1000000)})],
  ['over 1 MB', entry({title: `a${'"'.repeat(600000)}`})],
])('reports %s', (message, text) => {
  expect(read(text).errors).toEqual([expect.stringContaining(message)]);
});

test('one mistake hides no other', () => {
  const first = entry({duration: 'long', thumbnailUrl: 't.jpg'});
  expect(read(first + entry({...SECOND, by: 'Ana'})).errors).toHaveLength(3);
});
