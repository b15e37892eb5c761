import {existsSync, readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const SOURCES = ['App.jsx', 'Routes.jsx', 'pages', 'components'];
const QUOTED_NAME = /(['"`])([a-z0-9-]+)\1/g;

export const ICON_PACKAGE =
  'node_modules/@react-native-vector-icons/material-design-icons';

export function readGlyphMap(root) {
  const file = path.join(
    root,
    ICON_PACKAGE,
    'glyphmaps/MaterialDesignIcons.json',
  );
  return JSON.parse(readFileSync(file, 'utf8'));
}

function scriptsAt(source) {
  const files = statSync(source).isDirectory()
    ? readdirSync(source, {recursive: true}).map(file =>
        path.join(source, file),
      )
    : [source];
  return files.filter(file => /\.jsx?$/.test(file));
}

/**
 * Every quoted string in the screens' source that names an icon, sorted. A
 * string that only happens to match costs one spare glyph.
 */
export function findUsedIcons(root, glyphMap) {
  const names = SOURCES.map(source => path.join(root, source))
    .filter(existsSync)
    .flatMap(scriptsAt)
    .flatMap(file => [...readFileSync(file, 'utf8').matchAll(QUOTED_NAME)])
    .map(match => match[2])
    .filter(name => Object.hasOwn(glyphMap, name));
  return [...new Set(names)].sort();
}
