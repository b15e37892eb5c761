import {statSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {LANGUAGE_CODES} from '../../logic/language/languages.js';

export const USAGE = `Usage: npm run lessons -- [options]

  --source DIR       The folder that holds the language folders (default: content)
  --out DIR          Where lessons.json is written (default: data/lessons/built)
  --bible LANG=FILE  A language's Bible; repeatable (default: content/bibles/LANG.txt)
  --report FILE      Also write every link and warning, as JSON`;

export class UsageError extends Error {}

const OPTIONS = {
  source: {type: 'string'},
  out: {type: 'string'},
  bible: {type: 'string', multiple: true, default: []},
  report: {type: 'string'},
  help: {type: 'boolean', short: 'h'},
};

const find = file => statSync(file, {throwIfNoEntry: false});

function parse(args) {
  try {
    return parseArgs({args, options: OPTIONS}).values;
  } catch (error) {
    throw new UsageError(error.message);
  }
}

function insist(condition, message) {
  if (!condition) {
    throw new UsageError(message);
  }
}

function readBibleOption(value) {
  const [, language, file] = /^(\w+)=(.+)$/.exec(value) ?? [];
  insist(
    LANGUAGE_CODES.includes(language),
    `--bible takes LANG=FILE, where LANG is one of ${LANGUAGE_CODES.join(', ')}; it got "${value}".`,
  );
  insist(find(file)?.isFile(), `--bible: there is no file ${file}.`);
  return [language, path.resolve(file)];
}

/** The command's arguments as absolute paths, with the defaults of the project at `root`. */
export function readOptions(args, root) {
  const values = parse(args);
  for (const [name, value] of Object.entries(values)) {
    insist(value !== '', `--${name} needs a value.`);
  }
  const source = path.resolve(values.source ?? path.join(root, 'content'));
  const out = path.resolve(values.out ?? path.join(root, 'data/lessons/built'));
  const report = values.report && path.resolve(values.report);
  insist(
    find(source)?.isDirectory(),
    `--source: there is no folder ${source}.`,
  );
  insist(!find(out)?.isFile(), `--out takes a folder, and ${out} is a file.`);
  insist(
    !(report && find(report)?.isDirectory()),
    `--report takes a file, and ${report} is a folder.`,
  );
  const bibles = Object.fromEntries([
    ...LANGUAGE_CODES.map(language => [
      language,
      path.resolve(root, 'content/bibles', `${language}.txt`),
    ]),
    ...values.bible.map(readBibleOption),
  ]);
  const output = path.join(out, 'lessons.json');
  return {source, output, bibles, report, help: values.help};
}
