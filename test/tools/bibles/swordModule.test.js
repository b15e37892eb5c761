import {spawnSync} from 'node:child_process';
import {dumpModule, readEntries} from '../../../tools/bibles/swordModule.js';
import {BOOKS} from '../../../tools/lessons/books.js';

jest.mock('node:child_process');

const EDITION = {module: 'spaRV1909eb', debianPackage: 'sword-text-sparv'};
const dumpOf = books =>
  books
    .map(
      ({names: {en}}) =>
        `$$$${en} 0:0\nTitle\n$$$${en} 1:0\n\n$$$${en} 1:1\n<w>Word</w>\n$$$${en} 1:2\n\n`,
    )
    .join('');

test('a dump gives its verses, empty ones too, and no headings', () => {
  const entries = readEntries(`$$$[ Module Heading ]\n\n${dumpOf(BOOKS)}`);
  expect(entries).toHaveLength(132);
  expect(entries.slice(-2)).toEqual([
    {key: 'REV 1:1', markup: '<w>Word</w>'},
    {key: 'REV 1:2', markup: ''},
  ]);
});

test('a dump that lacks a book is refused', () => {
  expect(() => readEntries(dumpOf(BOOKS.slice(1)))).toThrow('65 books, not 66');
});

test('a missing program names its package', () => {
  spawnSync.mockReturnValue({error: {code: 'ENOENT'}});
  expect(() => dumpModule(EDITION)).toThrow(/mod2imp.*libsword-utils/);
});

test('a missing module names its package', () => {
  spawnSync.mockReturnValue({
    status: 255,
    stderr: "\nmod2imp: Couldn't find module: spaRV1909eb\n\nusage: mod2imp",
  });
  expect(() => dumpModule(EDITION)).toThrow(/find module.*sword-text-sparv/);
});
