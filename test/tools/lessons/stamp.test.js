import {scanSource} from '../../../tools/lessons/source/scanSource.js';
import {
  fingerprintInputs,
  isUpToDate,
  writeStamped,
} from '../../../tools/lessons/stamp.js';
import {createWorkspace} from './workspace.js';

let space;

const inputs = (bible = space.bible) =>
  fingerprintInputs(
    {source: space.source, bibles: {en: bible}},
    scanSource(space.source),
    space.at('project'),
  );
const isFresh = bible =>
  isUpToDate(space.at('out/lessons.json'), inputs(bible));

beforeEach(() => {
  space = createWorkspace();
  space.addQuarter('en/2027-01');
  space.write('project/tools/lessons/references/linker.js', '');
  writeStamped(space.at('out/lessons.json'), '{}', inputs());
});

test.each([
  'en/2027-01/01/03.md',
  'en/2027-02/info.yml',
  'narration.json',
  'bibles/small.txt',
  'bibles/small.yml',
  'project/tools/lessons/references/linker.js',
  'project/package-lock.json',
  'out/lessons.json',
])('writing %s calls for a build', file => {
  expect(isFresh()).toBe(true);
  space.write(file, 'changed');
  expect(isFresh()).toBe(false);
});

test.each(['en/2027-01/01/03.md', 'out/lessons.json'])(
  'removing %s calls for a build',
  file => {
    space.remove(file);
    expect(isFresh()).toBe(false);
  },
);

test('choosing another Bible calls for a build', () => {
  expect(isFresh(space.at('bibles/other.txt'))).toBe(false);
});

test('files that are not lessons do not', () => {
  space.write('videos/en/list.json', '[]');
  expect(isFresh()).toBe(true);
});
