import {labels, opened, warnings} from './linking.js';

test.each([
  [
    'en',
    'Underline Ps. 119:9, 11, 103–105.',
    'Ps.119.9,Ps.119.11,Ps.119.103-Ps.119.105',
  ],
  ['en', 'We covered Genesis 6 through 9.', 'Gen.6-Gen.9'],
  ['en', 'Compare Revelation 12, 13, and 17.', 'Rev.12-Rev.13,Rev.17'],
  ['en', 'Practice Isa. 52:13—53:12 aloud.', 'Isa.52.13-Isa.53.12'],
  ['en', 'Read Gen. 1:1–Gen. 2:3.', 'Gen.1.1-Gen.2.3'],
  ['en', 'Read Romans 5:1 through verse 5.', 'Rom.5.1-Rom.5.5'],
  ['en', 'Only Gen. 2:4b–7 fit.', 'Gen.2.4-Gen.2.7'],
  ['en', 'Read Heb. 11:32ff. tonight.', 'Heb.11.32-Heb.11.40'],
  ['en', 'Note the title (Obad. 1).', 'Obad.1.1'],
  ['en', 'Trace the horn (Dan. 7:8; 20-22).', 'Dan.7.8,Dan.7.20-Dan.7.22'],
  ['es', 'Resume 1 Juan 1: 5 al 2: 2.', '1John.1.5-1John.2.2'],
  ['es', 'Cantamos dos (Sal. 78: 1; 67).', 'Ps.78.1,Ps.67'],
  ['es', 'Cerró con Filemón 4 al 7.', 'Phlm.1.4-Phlm.1.7'],
  ['es', 'Mi madre ama el salmo 121.', 'Ps.121'],
  ['pt', 'Encenamos Lc 10:25 a 37 no pátio.', 'Luke.10.25-Luke.10.37'],
  ['pt', 'Decore João 14.6 hoje.', 'John.14.6'],
])('reads lists and ranges (%s): %s', (language, text, osis) => {
  expect(opened(language, text)).toBe(osis);
  expect(warnings(language, text)).toEqual([]);
});

test.each([
  ['en', 'She outlined chapter 11 of the book of Hebrews.', 'Heb.11'],
  ['en', 'We read chapters 2 and 3 of First Peter.', '1Pet.2-1Pet.3'],
  ['en', 'We finished chapter 5 of Luke Friday night.', 'Luke.5'],
  ['en', 'Learn verses 3 and 4 of Psalm 23.', 'Ps.23.3-Ps.23.4'],
  ['en', 'Turn to John chapter 14, verses 1 to 3.', 'John.14.1-John.14.3'],
  ['en', 'He chose the 12th chapter of Romans.', 'Rom.12'],
  ['en', 'Grandpa loved the 23rd Psalm.', 'Ps.23'],
  ['es', 'Busca el capítulo 4 de la primera carta de Juan.', '1John.4'],
  ['es', 'Lee los capítulos del 1 al 3 de Rut.', 'Ruth.1-Ruth.3'],
  ['es', 'Lee el versículo 1 de Juan 3.', 'John.3.1'],
  ['pt', 'Abra em Mateus, capítulo 6, versos 9 a 13.', 'Matt.6.9-Matt.6.13'],
  ['pt', 'Ache o verso 4 do capítulo 38 de Jó.', 'Job.38.4'],
])('reads spelled-out chapters and verses (%s): %s', (language, text, osis) => {
  expect(opened(language, text)).toBe(osis);
  expect(warnings(language, text)).toEqual([]);
});

test.each([
  ['en', 'The slide shows Rom. 5:8, 1 John 4:10.', 'Rom.5.8 1John.4.10'],
  ['en', 'Day 2: 1 John 4:8.', '1John.4.8'],
  ['en', 'He wrote 1 Jhn 4:8 on it.', '1John.4.8'],
  ['en', 'Read 1 Sam. 31–2 Sam. 1.', '1Sam.31 2Sam.1'],
  ['en', 'In Acts 2 Peter preaches.', 'Acts.2'],
  ['es', 'En Apocalipsis 21: 1 Juan ve un cielo nuevo.', 'Rev.21.1'],
  ['es', 'No confundas Jud. 1: 3 con Jue. 1: 3.', 'Jude.1.3 Judg.1.3'],
  ['es', 'Quedó sin traducir [Joshua 1:9].', 'Josh.1.9'],
  ['pt', 'Lemos Jó 2 e Jo 2 e Jn 2.', 'Job.2 John.2 Jonah.2'],
  ['pt', 'Segundo João 3, é preciso nascer de novo.', 'John.3'],
  ['pt', 'A Segunda Carta de Pedro 3:9 consola.', '2Pet.3.9'],
  ['pt', 'Os 2:19 fala de noivado.', 'Hos.2.19'],
  ['pt', 'Leia Os 11 em casa.', 'Hos.11'],
])('tells look-alike books apart (%s): %s', (language, text, osis) => {
  expect(opened(language, text)).toBe(osis);
  expect(warnings(language, text)).toEqual([]);
});

test('a label has no punctuation or translation tag at its ends', () => {
  expect(
    labels('en', 'Check them (Mic. 6:8, NRSV; 7:18, NIV; Amos 5:4; 5:24).'),
  ).toEqual(['Mic. 6:8', '7:18', 'Amos 5:4; 5:24']);
});

test('offsets count UTF-16 units', () => {
  expect(labels('pt', '📖 Leia Êx 3:14.\n🙏 Ore com Sl 5:3!')).toEqual([
    'Êx 3:14',
    'Sl 5:3',
  ]);
});
