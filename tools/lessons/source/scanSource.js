import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {LANGUAGE_CODES} from '../../../logic/language/languages.js';

// Hidden files, and metadata files created by Finder, Explorer and archive tools.
export const IGNORED_FILE_PATTERN = /^(\.|__MACOSX$|Thumbs\.db$|desktop\.ini$)/;

const isFolder = file => statSync(file, {throwIfNoEntry: false})?.isDirectory();

function listFiles(source, folder) {
  return readdirSync(path.join(source, folder))
    .filter(name => !IGNORED_FILE_PATTERN.test(name))
    .sort()
    .map(name => `${folder}/${name}`)
    .flatMap(name =>
      isFolder(path.join(source, name)) ? listFiles(source, name) : name,
    );
}

/** Each language that the source holds, with its files, named as `en/2027-01/info.yml`. */
export const scanSource = source =>
  LANGUAGE_CODES.filter(language => isFolder(path.join(source, language))).map(
    language => ({language, files: listFiles(source, language)}),
  );

/** The names of the folders directly inside `folder`, from a list of files. */
export function foldersIn(folder, files) {
  const names = files
    .filter(file => file.startsWith(`${folder}/`))
    .map(file => file.slice(folder.length + 1).split('/'))
    .filter(parts => parts.length > 1)
    .map(([name]) => name);
  return [...new Set(names)];
}
