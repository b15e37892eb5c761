import {REASONS} from '../../../../tools/lessons/references/reasons.js';
import {opened, warnings} from './linking.js';

test.each([
  ['en', 'Read Luke 9:23-10.', 'Luke 9:23-10', ''],
  ['en', 'Read John 3:16–99.', 'John 3:16–99', ''],
  ['en', 'Read Mark 17.', 'Mark 17', ''],
  ['en', 'Read Hebrews 13–15.', 'Hebrews 13–15', ''],
  ['en', 'Read 3 John 15.', '3 John 15', ''],
  ['es', 'Lee Rom. 5: 1; 6: 14-7; 8: 1.', '6: 14-7', 'Rom.5.1 Rom.8.1'],
  ['pt', 'Leia Sl 23:1, 60.', '60', 'Ps.23.1'],
])(
  'never guesses at a passage that does not exist (%s): %s',
  (language, text, label, osis) => {
    expect(warnings(language, text)).toContainEqual([label, REASONS.missing]);
    expect(opened(language, text)).toBe(osis);
  },
);

test.each([
  ['en', 'Read Luke 15:4–7; 8–10.', '8–10', 'Luke.15.4-Luke.15.7'],
  ['pt', 'Leia Jo 14,6.', 'Jo 14,6', ''],
])(
  'never guesses between chapters and verses (%s): %s',
  (language, text, label, osis) => {
    expect(warnings(language, text)).toContainEqual([
      label,
      REASONS.chaptersOrVerses,
    ]);
    expect(opened(language, text)).toBe(osis);
  },
);

test.each([
  ['en', 'Read Corinthians 13:4.', 'Corinthians 13:4', ''],
  ['en', 'Read first John 4:8.', 'first John 4:8', ''],
  ['es', 'Lee 3 Pedro 1:3.', '3 Pedro 1:3', ''],
])(
  'never guesses at the number of a book (%s): %s',
  (language, text, label, osis) => {
    expect(warnings(language, text)).toContainEqual([
      label,
      REASONS.bookNumber,
    ]);
    expect(opened(language, text)).toBe(osis);
  },
);

test.each([
  ['en', 'Read Acts 9:1019.', 'Acts 9:1019', ''],
  ['en', 'Read John 6:6:35.', 'John 6:6:35', ''],
  ['en', 'Read Romans 5-6-8.', 'Romans 5-6-8', ''],
])(
  'never guesses at garbled numbers (%s): %s',
  (language, text, label, osis) => {
    expect(warnings(language, text)).toContainEqual([
      label,
      REASONS.unreadable,
    ]);
    expect(opened(language, text)).toBe(osis);
  },
);
