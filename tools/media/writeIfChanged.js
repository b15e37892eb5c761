import {existsSync, readFileSync} from 'node:fs';
import {replaceFile} from '../lessons/replaceFile.js';

/** Leaves an unchanged file alone, so that upload tools skip it. Returns whether it wrote. */
export function writeIfChanged(file, text) {
  const isChanged = !existsSync(file) || readFileSync(file, 'utf8') !== text;
  if (isChanged) {
    replaceFile(file, text);
  }
  return isChanged;
}
