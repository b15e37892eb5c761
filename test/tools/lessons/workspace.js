import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {buildLessons} from '../../../tools/lessons/buildLessons.js';

const CHAPTER_LENGTHS = {'GEN 1': 31, 'GEN 2': 25, 'MAR 2': 28};

const BIBLE = Object.entries(CHAPTER_LENGTHS)
  .flatMap(([chapter, length]) =>
    Array.from({length}, (_, index) => `${chapter}:${index + 1}`),
  )
  .map(verse => `${verse} Words of ${verse.toLowerCase()}.\n`)
  .join('');

const folders = [];

afterAll(() => folders.forEach(each => fs.rmSync(each, {recursive: true})));

/** A temporary source folder with a small Bible in it, and ways to fill and build it. */
export function createWorkspace() {
  const source = fs.mkdtempSync(path.join(os.tmpdir(), 'berea-lessons-'));
  folders.push(source);
  const at = name => path.join(source, name);
  const read = name => fs.readFileSync(at(name), 'utf8');
  const write = (name, content) => {
    fs.mkdirSync(path.dirname(at(name)), {recursive: true});
    fs.writeFileSync(at(name), content);
  };
  const edit = (name, from, to) => write(name, read(name).replace(from, to));

  function addQuarter(folder, {start = '2026-12-26', weeks = 1} = {}) {
    const date = days =>
      lightFormat(addDays(parseISO(start), days), 'dd/MM/yyyy');
    const info = (title, first, last) =>
      `title: "${title}"\nstart_date: "${date(first)}"\nend_date: "${date(last)}"\n`;
    write(`${folder}/info.yml`, info('A Quarter', 0, weeks * 7 - 1));
    for (let week = 1; week <= weeks; week++) {
      const weekFolder = `${folder}/${String(week).padStart(2, '0')}`;
      const first = (week - 1) * 7;
      write(`${weekFolder}/info.yml`, info(`Week ${week}`, first, first + 6));
      for (let day = 1; day <= 7; day++) {
        write(
          `${weekFolder}/0${day}.md`,
          `---\ntitle: Day ${day}\ndate: ${date(first + day - 1)}\n---\n\nBody.\n`,
        );
      }
    }
  }

  write('bibles/small.txt', BIBLE);
  const bible = at('bibles/small.txt');
  return {
    source,
    bible,
    at,
    read,
    write,
    edit,
    addQuarter,
    remove: name => fs.rmSync(at(name), {recursive: true}),
    build: () =>
      buildLessons({source, bibles: {en: bible, es: bible, pt: bible}}),
  };
}
