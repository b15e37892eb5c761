import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {test} from '@playwright/test';

/**
 * The English quarter through the real lesson build, after `edits`: for each file of the quarter's
 * folder, a function from its text to its new text.
 */
export function editedLessons(edits) {
  const source = fs.mkdtempSync(test.info().outputPath('lessons-'));
  const quarter = path.join(source, 'en/2027-01');
  fs.cpSync('content/en/2027-01', quarter, {recursive: true});
  for (const [name, edit] of Object.entries(edits)) {
    const file = path.join(quarter, name);
    fs.writeFileSync(file, edit(fs.readFileSync(file, 'utf8')));
  }
  const out = `${source}-built`;
  execFileSync(process.execPath, [
    'tools/lessons/cli.js',
    '--source',
    source,
    '--out',
    out,
  ]);
  return JSON.parse(fs.readFileSync(path.join(out, 'lessons.json'), 'utf8'));
}

/** The quarter with these paragraphs as the reading of the day that the flows launch on. */
export const lessonsWithToday = (...paragraphs) =>
  editedLessons({
    '02/06.md': () =>
      ['---\ntitle: A Test Day\ndate: 07/01/2027\n---', ...paragraphs].join(
        '\n\n',
      ),
  });
