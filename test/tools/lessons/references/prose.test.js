import {REASONS} from '../../../../tools/lessons/references/reasons.js';
import {LINKERS, opened, warnings} from './linking.js';

test.each([
  ['en', 'Lunch is served from 12:15 to 1:30.'],
  ['en', 'I will meet John 3:16 p.m. on Monday.'],
  ['en', 'Sunset: 6:42'],
  ['en', 'It is in Prophets and Kings, p. 311.'],
  ['en', 'It is in The Acts of the Apostles, chapter 3.'],
  ['es', 'Almorzamos de 12:15 a 13:30.'],
  ['es', 'La nota dice (CBA 7:934; TI 2:30; MS 1:25).'],
  ['es', 'Mira el capítulo 5 de Los hechos de los apóstoles.'],
  ['pt', 'Almoçamos das 12:15 às 13:30.'],
  ['pt', 'Veja o Comentário Bíblico, v. 6, p. 1.024.'],
  ['pt', 'Leia Atos dos Apóstolos, capítulo 24.'],
])('ignores times, pages and volumes (%s): %s', (language, text) => {
  expect(LINKERS[language](text)).toEqual({links: [], unlinked: []});
});

test.each([
  ['en', 'She lost her job 3 years ago.'],
  ['en', 'I phoned Luke 2 or 3 times.'],
  ['en', 'Luke, 12, won the race.'],
  ['en', 'I sat with Ruth and 4 cousins.'],
  ['en', 'I called John. 3 were late.'],
  ['en', 'Is 5 enough?'],
  ['es', 'Llegamos a Santiago 3 días después.'],
  ['es', 'Sal 5 minutos antes.'],
  ['es', 'Los números 4 y 7 ganaron.'],
  ['pt', 'Os 12, porém, dormiram.'],
  ['pt', 'Na 2ª semana choveu.'],
  ['pt', 'Assistimos a “Os 3 Mosqueteiros”.'],
])('ignores names and words beside a number (%s): %s', (language, text) => {
  expect(LINKERS[language](text)).toEqual({links: [], unlinked: []});
});

test.each([
  ['en', 'In Acts 2:41, 3,000 were baptized.', 'Acts.2.41'],
  ['en', 'We read John 11:35 and 20 people cried.', 'John.11.35'],
  ['en', 'Steps: 1) Gen. 12:1; 2) Gen. 15:6.', 'Gen.12.1 Gen.15.6'],
  ['en', 'Steps: 1. Gen. 12:1; 2. Gen. 15:6.', 'Gen.12.1 Gen.15.6'],
  ['es', 'Leyó Lucas 2:7 a 30 niños.', 'Luke.2.7'],
  ['pt', 'Em At 2:41, 3 mil foram batizados.', 'Acts.2.41'],
])(
  'stops before the numbers of the sentence (%s): %s',
  (language, text, osis) => {
    expect(opened(language, text)).toBe(osis);
    expect(warnings(language, text)).toEqual([]);
  },
);

test.each([
  ['en', 'Mark 4 gathers several parables.', 'Mark.4'],
  ['en', 'Besides, Daniel 3 is vivid.', 'Dan.3'],
  ['en', 'The statue of Daniel 2 crumbles.', 'Dan.2'],
  ['es', 'Hoy Daniel 2 nos muestra una estatua.', 'Dan.2'],
  ['pt', 'Leiam juntos Marcos 4 duas vezes.', 'Mark.4'],
])(
  'links the chapter of a book named for a person (%s): %s',
  (language, text, osis) => {
    expect(opened(language, text)).toBe(osis);
    expect(warnings(language, text)).toEqual([]);
  },
);

test.each([
  ['en', 'I gave Daniel 5 apples.', 'Daniel 5', ''],
  ['en', 'Mark 2 of the boxes.', 'Mark 2', ''],
  ['es', 'Le presté a Daniel 5 libros.', 'Daniel 5', ''],
  ['pt', 'Dei a Tiago 2 livros.', 'Tiago 2', ''],
])(
  'warns where a number may be a count (%s): %s',
  (language, text, label, osis) => {
    expect(warnings(language, text)).toContainEqual([label, REASONS.count]);
    expect(opened(language, text)).toBe(osis);
  },
);
