// Words that the English source cut in two to give each half a Strong's number.
// They are listed by verse because "there in" is right in other places.
const SPLIT_WORDS = {
  'bold ly': ['HEB 4:16'],
  'burden some': ['1TH 2:6'],
  'can not': [
    'MAT 26:53',
    'MAR 2:19',
    'MAR 7:18',
    'LUK 11:7',
    'JOH 3:3',
    'JOH 3:5',
    'JOH 10:35',
    'ACT 4:16',
    'ACT 4:20',
    'ACT 5:39',
    '1TI 5:25',
    '2TI 2:13',
    'HEB 4:15',
    'HEB 9:5',
  ],
  'foot stool': ['ACT 7:49'],
  'goat skins': ['HEB 11:37'],
  'here of': ['HEB 5:3'],
  'like minded': ['PHI 2:2'],
  'mid night': ['MAT 25:6'],
  'no thing': ['1TI 6:7'],
  'shew bread': ['MAT 12:4'],
  'there by': ['HEB 12:11', 'HEB 12:15', 'HEB 13:2'],
  'there in': ['MAR 10:15', 'PHI 1:18', 'COL 2:7', 'HEB 4:6'],
  'what soever': ['COL 3:17', 'COL 3:23'],
  'where in': ['MAT 11:20', 'PHI 4:10', 'COL 2:12', 'HEB 9:2', 'HEB 9:4'],
  'Where in': ['2TI 2:9', 'HEB 6:17'],
  'where of': ['1TI 6:4', 'HEB 13:10'],
  'where to': ['PHI 3:16'],
  'where unto': ['1TI 6:12'],
  'Where unto': ['1TI 2:7', '2TI 1:11'],
  'where with': ['HEB 10:29'],
  'who soever': ['MAT 11:6', 'MAT 12:32', 'MAT 12:50'],
  'whom soever': ['MAT 11:27'],
};

export const ENGLISH_MISPRINTS = Object.entries(SPLIT_WORDS).flatMap(
  ([wrong, keys]) =>
    keys.map(key => ({key, wrong, right: wrong.replace(' ', '')})),
);

export const SPANISH_MISPRINTS = [
  {key: 'DEU 3:14', wrong: 'Gessur i', right: 'Gessuri'},
  {key: 'JDG 2:1', wrong: 'Y El ángel', right: 'Y el ángel'},
  {key: '1KI 19:1', wrong: 'achab', right: 'Achâb'},
  {key: 'JOB 32:2', wrong: ',,', right: ','},
  {key: 'ISA 65:1', wrong: 'por mi;', right: 'por mí;'},
  {key: 'MAR 4:41', wrong: 'al otro.', right: 'al otro:'},
  {key: 'MAR 6:27', wrong: '; El cual', right: '; el cual'},
  {key: 'MAR 9:10', wrong: 'aquéllo', right: 'aquello'},
  {key: 'MAR 14:58', wrong: 'otro echo', right: 'otro hecho'},
  {key: 'JOH 6:37', wrong: 'le hecho', right: 'le echo'},
  {key: 'JOH 17:26', wrong: 'manifestaré lo', right: 'manifestarélo'},
  {key: 'ACT 1:8', wrong: 'sereís', right: 'seréis'},
  // At mended seams: the 1909 spelling accents these only in lower case.
  {key: '2SA 20:26', wrong: 'É Ira', right: 'E Ira'},
  {key: '2CH 30:19', wrong: 'a Jehová', right: 'á Jehová'},
];

export function correctMisprints(verses, misprints) {
  return verses.map(({key, text}) => ({
    key,
    text: misprints
      .filter(misprint => misprint.key === key)
      .reduce(
        (mended, {wrong, right}) => mended.replaceAll(wrong, right),
        text,
      ),
  }));
}
