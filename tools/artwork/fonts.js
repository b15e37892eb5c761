import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {cutFonts} from './cutFonts.js';

const root = path.resolve(import.meta.dirname, '../..');

for (const {name, bytes} of await cutFonts(root)) {
  const file = `assets/fonts/${name}.ttf`;
  writeFileSync(path.join(root, file), bytes);
  console.log(`${file}  ${Math.ceil(bytes.length / 1000)} KB`);
}
