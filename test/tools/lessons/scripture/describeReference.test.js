import {describeReference} from '../../../../tools/lessons/scripture/describeReference.js';

/** A passage from "Gen 1:31-2:3", followed by " whole" if it was cited by chapter. */
function passage(text) {
  const [book, range, whole] = text.split(' ');
  const [from, to = from] = range.split('-').map(place => {
    const [chapter, verse] = place.split(':').map(Number);
    return {chapter, verse};
  });
  return {book, from, to, wholeChapters: Boolean(whole)};
}

const reference = (list, language) =>
  describeReference(list.split(',').map(passage), language);

test.each([
  ['Genesis 2:2, 3', 'en', 'Gen 2:2-2:3'],
  ['Romans 8:1, 14, 28–30', 'en', 'Rom 8:1,Rom 8:14,Rom 8:28-8:30'],
  ['Revelation 12:17; 14:12', 'en', 'Rev 12:17,Rev 14:12'],
  ['Psalm 91', 'en', 'Ps 91:1-91:16 whole'],
  ['Psalms 119:1, 2; 128', 'en', 'Ps 119:1-119:2,Ps 128:1-128:6 whole'],
  ['Matthew 5–7', 'en', 'Matt 5:1-7:29 whole'],
  ['Jude 24, 25', 'en', 'Jude 1:24-1:25'],
  ['Mark 1:1; John 1:1', 'en', 'Mark 1:1,John 1:1'],
  ['Salmo 23:1', 'es', 'Ps 23:1'],
  ['1 João 4:8', 'pt', '1John 4:8'],
])('%s', (label, language, list) => {
  expect(reference(list, language).label).toBe(label);
});

test('each passage has its own caption, and a span for each chapter', () => {
  expect(reference('Gen 1:30-3:2,Gen 3:15', 'en').passages).toEqual([
    {
      label: 'Genesis 1:30–3:2',
      spans: [
        {book: 'Gen', chapter: 1, verseStart: 30, verseEnd: 31},
        {book: 'Gen', chapter: 2, verseStart: 1, verseEnd: 25},
        {book: 'Gen', chapter: 3, verseStart: 1, verseEnd: 2},
      ],
    },
    {
      label: 'Genesis 3:15',
      spans: [{book: 'Gen', chapter: 3, verseStart: 15, verseEnd: 15}],
    },
  ]);
});
