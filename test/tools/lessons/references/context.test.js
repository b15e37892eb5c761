import {REASONS} from '../../../../tools/lessons/references/reasons.js';
import {opened, warnings} from './linking.js';

test.each([
  [
    'en',
    'Begin with Luke 15:11 and stop at verse 24.',
    'Luke.15.11 Luke.15.24',
  ],
  [
    'en',
    'Read Matt. 5:3. Then jump to vv. 9–12.',
    'Matt.5.3 Matt.5.9-Matt.5.12',
  ],
  [
    'en',
    'Read Gen. 1:1. Next take Rom. 5:1, then verse 5.',
    'Gen.1.1 Rom.5.1 Rom.5.5',
  ],
  ['en', 'He is light (John 8:12; compare with 9:5).', 'John.8.12 John.9.5'],
  ['en', 'He is bread (John 6:35) and a door (10:9).', 'John.6.35 John.10.9'],
  ['en', 'Gal. 3:11 has a twin in Romans (1:17).', 'Gal.3.11 Rom.1.17'],
  [
    'es',
    'Lee Mateo 5: 3 y repite el versículo 9 en voz alta.',
    'Matt.5.3 Matt.5.9',
  ],
  [
    'es',
    'Cita Efe. 2: 8 y el versículo 10 del mismo capítulo.',
    'Eph.2.8 Eph.2.10',
  ],
  [
    'pt',
    'Abra em Romanos 8:1 e vá ao fim (v. 38, 39).',
    'Rom.8.1 Rom.8.38-Rom.8.39',
  ],
])(
  'takes a certain chapter or book from the text before (%s): %s',
  (language, text, osis) => {
    expect(opened(language, text)).toBe(osis);
    expect(warnings(language, text)).toEqual([]);
  },
);

test.each([
  ['en', 'Now reread verse 4.', 'verse 4', ''],
  [
    'en',
    'He rested (Gen. 2:2). So do we. Verse 9 says why.',
    'Verse 9',
    'Gen.2.2',
  ],
  [
    'en',
    'Set Gen. 1:1 by John 1:1, then read verse 3.',
    'verse 3',
    'Gen.1.1 John.1.1',
  ],
  ['en', 'Skim Mark 1–2 and copy verse 5.', 'verse 5', 'Mark.1-Mark.2'],
  ['en', 'Jesus quotes Deut. 8:3 in verse 4.', 'verse 4', 'Deut.8.3'],
  [
    'en',
    'It was a feast (see Lev. 23:5). Verse 12 goes on.',
    'Verse 12',
    'Lev.23.5',
  ],
  ['en', 'Verse 2 recalls Mal. 3:1. So does verse 3.', 'verse 3', 'Mal.3.1'],
  [
    'en',
    'Read Mark 4:35–41. Does Ps. 107:29 explain verse 39?',
    'verse 39',
    'Mark.4.35-Mark.4.41 Ps.107.29',
  ],
  ['en', 'After Psalm 100:1 we sang hymn 12, verse 2.', 'verse 2', 'Ps.100.1'],
  ['en', 'Read Ps. 23:1, then verse 30.', 'verse 30', 'Ps.23.1'],
  [
    'es',
    'Lee Juan 3:1 y, en el capítulo siguiente, el versículo 7.',
    'versículo 7',
    'John.3.1',
  ],
  [
    'pt',
    'Sobre Atos 17:1, veja História da Igreja, v. 6.',
    'v. 6',
    'Acts.17.1',
  ],
])(
  'leaves a verse whose chapter is in doubt (%s): %s',
  (language, text, label, osis) => {
    expect(warnings(language, text)).toContainEqual([label, REASONS.chapter]);
    expect(opened(language, text)).toBe(osis);
  },
);

test.each([
  ['en', 'He wept (11:33).', '11:33', ''],
  ['en', 'Read Mark 1:9. Luke adds a prayer (3:21).', '3:21', 'Mark.1.9'],
  ['en', 'Read chapter 2 of Mark Twain’s novel.', 'chapter 2 of Mark', ''],
  ['es', 'La ficha dice (MR 6:12).', 'MR 6:12', ''],
  ['es', 'Copió mal 1 Corintos 2:2.', '2:2', ''],
])(
  'leaves a verse whose book is in doubt (%s): %s',
  (language, text, label, osis) => {
    expect(warnings(language, text)).toContainEqual([label, REASONS.book]);
    expect(opened(language, text)).toBe(osis);
  },
);
