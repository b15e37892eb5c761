import {readFileSync} from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import {inOwnFamily} from './trueType.js';
import {findUsedIcons, ICON_PACKAGE, readGlyphMap} from './usedIcons.js';

// Keyed by PostScript name: iOS finds a font by that, and Android by its file name.
const TEXT_FACES = {
  'Literata-Regular': 'literata/400Regular/Literata_400Regular.ttf',
  'Literata-Italic':
    'literata/400Regular_Italic/Literata_400Regular_Italic.ttf',
  'Literata-SemiBold': 'literata/600SemiBold/Literata_600SemiBold.ttf',
  'Figtree-Regular': 'figtree/400Regular/Figtree_400Regular.ttf',
  'Figtree-SemiBold': 'figtree/600SemiBold/Figtree_600SemiBold.ttf',
};

const range = (first, last) =>
  Array.from({length: last - first + 1}, (_, i) =>
    String.fromCodePoint(first + i),
  ).join('');

const TEXT_CHARACTERS = [
  range(0x20, 0x7e),
  range(0xa0, 0xff),
  // Accents that a keyboard sends apart from their letter
  '\u0300\u0301\u0302\u0303\u0304\u0306\u0308\u030c\u0323\u0327',
  // Transliterated Hebrew and Greek
  'ĀāĒēĪīŌōŪūĂăĔĕŎŏŚśŠšḤḥṢṣṬṭəʻʼʾʿ',
  'Œœ‐‑–—―‘’‚“”„†‡•…′″‹›€™−\u2009\u200a\u202f',
].join('');

const OPTIONS = {
  keepFeatures: ['ccmp', 'locl', 'kern', 'liga', 'mark', 'mkmk', 'tnum'],
  // The licence and its address stay inside each font.
  preserveNameIds: [13, 14],
};

/** The app's fonts as [{name, bytes}]; the same input gives the same bytes. */
export function cutFonts(root) {
  const cut = async (name, source, characters) => ({
    name,
    bytes: inOwnFamily(
      await subsetFont(
        readFileSync(path.join(root, source)),
        characters,
        OPTIONS,
      ),
    ),
  });
  const glyphMap = readGlyphMap(root);
  const icons = findUsedIcons(root, glyphMap).map(name => glyphMap[name]);

  return Promise.all([
    ...Object.entries(TEXT_FACES).map(([name, file]) =>
      cut(name, `node_modules/@expo-google-fonts/${file}`, TEXT_CHARACTERS),
    ),
    cut(
      'MaterialDesignIcons',
      `${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`,
      String.fromCodePoint(...icons),
    ),
  ]);
}
