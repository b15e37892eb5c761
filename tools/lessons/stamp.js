import {createHash} from 'node:crypto';
import {existsSync, readFileSync, readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {replaceFile} from './replaceFile.js';
import {NARRATION_FILE, bibleInfoFile} from './source/fileNames.js';

const TOOL_FOLDER = 'tools/lessons';
const TOOL_DEPENDENCIES = [
  'logic/lessonIds.js',
  'logic/language/languages.js',
  'package-lock.json',
];

function toolFiles(root) {
  const folder = path.join(root, TOOL_FOLDER);
  return [
    ...readdirSync(folder, {recursive: true}).map(name =>
      path.join(folder, name),
    ),
    ...TOOL_DEPENDENCIES.map(name => path.join(root, name)),
  ];
}

// Copying and unzipping can keep a file's modified time, but not its change time.
function describeFile(file) {
  const stats = statSync(file, {throwIfNoEntry: false});
  return [file, stats?.size, stats?.mtimeMs, stats?.ctimeMs].join(' ');
}

/** A hash that changes with anything that the output depends on. It opens no file. */
export function fingerprintInputs({source, bibles}, layout, root) {
  const files = [
    ...toolFiles(root),
    path.join(source, NARRATION_FILE),
    ...layout.flatMap(({language, files: names}) => [
      bibles[language],
      bibleInfoFile(bibles[language]),
      ...names.map(name => path.join(source, name)),
    ]),
  ];
  return createHash('sha256')
    .update(files.map(describeFile).join('\n'))
    .digest('hex');
}

const stampFile = output => path.join(path.dirname(output), 'lessons.stamp');

// The stamp names the very file that it was written for, since builds can finish in any order.
const stampOf = (inputs, {ino, size, mtimeMs}) =>
  `${inputs} ${ino} ${size} ${mtimeMs}\n`;

export const isUpToDate = (output, inputs) =>
  existsSync(output) &&
  existsSync(stampFile(output)) &&
  readFileSync(stampFile(output), 'utf8') === stampOf(inputs, statSync(output));

export function writeStamped(output, text, inputs) {
  const written = replaceFile(output, text);
  replaceFile(stampFile(output), stampOf(inputs, written));
}
