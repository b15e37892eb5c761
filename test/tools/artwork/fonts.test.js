import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {cutFonts} from '../../../tools/artwork/cutFonts.js';
import {findUsedIcons, readGlyphMap} from '../../../tools/artwork/usedIcons.js';
import {FAMILY_NAME, POSTSCRIPT_NAME} from '../../../tools/artwork/trueType.js';
import {coverage, readName} from './readFont.js';

const ICONS = 'MaterialDesignIcons';
const glyphMap = readGlyphMap('.');
const fonts = readdirSync('assets/fonts').map(file => path.parse(file).name);
const committed = name => `assets/fonts/${name}.ttf`;

test('the icon font has every icon in use (if not, run `npm run fonts`)', () => {
  const draws = coverage(committed(ICONS));
  const used = findUsedIcons('.', glyphMap);
  expect(used.filter(name => !draws(glyphMap[name]))).toEqual([]);
});

test.each(fonts)('%s is the family and PostScript name of its file', name => {
  expect(readName(committed(name), FAMILY_NAME)).toBe(name);
  expect(readName(committed(name), POSTSCRIPT_NAME)).toBe(name);
});

test.each(fonts.filter(name => name !== ICONS))(
  '%s writes the three languages',
  name => {
    const draws = coverage(committed(name));
    const letters = [...'Az09áéíóúüñÑ¿¡àâãçêôõÃºª«»“”‘’–—…·ēō'];
    expect(letters.filter(letter => !draws(letter.codePointAt(0)))).toEqual([]);
  },
);

describe('in a small project', () => {
  const root = mkdtempSync(path.join(tmpdir(), 'berea-fonts-'));
  const write = (file, content) => {
    const target = path.join(root, file);
    mkdirSync(path.dirname(target), {recursive: true});
    writeFileSync(target, content);
    return target;
  };

  beforeAll(() => {
    symlinkSync(path.resolve('node_modules'), path.join(root, 'node_modules'));
    write('App.jsx', `<Icon name="menu" label="no-such-icon" />`);
    write(
      'pages/day/bar.js',
      "// Don't skip\nicon = on ? 'pause' : `play`; 'menu'",
    );
    write('dev/panel.jsx', `<Icon name="bug" />`);
  });
  afterAll(() => rmSync(root, {recursive: true}));

  test('icons are found in any quotes, in shipped source only', () => {
    expect(findUsedIcons(root, glyphMap)).toEqual(['menu', 'pause', 'play']);
  });

  test('the cut keeps those icons and drops the others', async () => {
    const {bytes} = (await cutFonts(root)).find(({name}) => name === ICONS);
    const draws = coverage(write('icons.ttf', bytes));
    const kept = Object.keys(glyphMap).filter(name => draws(glyphMap[name]));
    expect(kept).toEqual(['menu', 'pause', 'play']);
  });

  test('cutting twice gives the same bytes', async () => {
    const cut = async () =>
      Buffer.concat((await cutFonts(root)).map(({bytes}) => bytes));
    expect((await cut()).equals(await cut())).toBe(true);
  });
});
