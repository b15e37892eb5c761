import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {drawIcons} from './drawIcons.js';

const root = path.resolve(import.meta.dirname, '../..');
const master = readFileSync(path.join(root, 'assets/icon.svg'), 'utf8');

for (const {file, bytes} of drawIcons(master)) {
  const target = path.join(root, file);
  mkdirSync(path.dirname(target), {recursive: true});
  writeFileSync(target, bytes);
  console.log(file);
}
