import {readFileSync} from 'node:fs';
import {parse} from 'yaml';
import {BOOKS} from '../../tools/lessons/books.js';

const read = name => readFileSync(`content/bibles/${name}`, 'utf8');
const readVerses = language =>
  new Map(
    read(`${language}.txt`)
      .trimEnd()
      .split('\n')
      .map(line => line.match(/^(\w{3} \d+:\d+) (.+)$/).slice(1)),
  );
const BIBLES = {en: readVerses('en'), es: readVerses('es')};
const keysMatching = (language, pattern) =>
  [...BIBLES[language]].filter(([, text]) => pattern.test(text)).map(([key]) => key);

describe.each([
  ['en', 'King James Version'],
  ['es', 'Reina-Valera 1909'],
])('%s', (language, name) => {
  test('has a name and a credit', () => {
    expect(parse(read(`${language}.yml`))).toEqual({
      name,
      credit: expect.stringContaining('eBible.org'),
    });
  });

  test('has 31,102 verses in the 66 books', () => {
    const keys = [...BIBLES[language].keys()];
    expect(keys).toHaveLength(31102);
    expect([...new Set(keys.map(key => key.slice(0, 3)))]).toEqual(
      BOOKS.map(({code}) => code),
    );
  });

  test.each([
    ['markup, numbers or pilcrows', /[^\p{Script=Latin} ,.:;?!¿¡()’—-]/u],
    ['stray spaces', /^ | $| {2}| [,.:;?!)]|[(¿¡] /],
    ['missing spaces', /\p{Ll}\p{Lu}|[,.:;?!)]\p{L}/u],
    ['doubled punctuation', /[,.:;]{2}/],
    ['psalm titles', /chief Musician|Psalm of|Músico principal|Salmo de|Cántico gradual/],
    ['Hebrew letter headings', /ALEPH|BETH|TAU/],
    ['closing notes', /Am[eé]n\. .*(written|escrita|enviada)/i],
  ])('has no %s', (_, pattern) => {
    expect(keysMatching(language, pattern)).toEqual([]);
  });
});

test('both have the same verses in the same order', () => {
  expect([...BIBLES.es.keys()]).toEqual([...BIBLES.en.keys()]);
});

test('no two verses in a row differ in length as shifted verses do', () => {
  const keys = [...BIBLES.en.keys()];
  const differs = keys.map(key => {
    const [en, es] = [BIBLES.en.get(key).length, BIBLES.es.get(key).length];
    return Math.abs(en - es) > 20 + Math.min(en, es) / 2;
  });
  expect(keys.filter((_, i) => differs[i] && differs[i + 1])).toEqual([]);
});

test.each([
  ['NUM 12:16', 'Hazeroth', 'Haseroth'],
  ['NUM 30:1', 'heads of the tribes', 'príncipes de las tribus'],
  ['JDG 14:19', 'Ashkelon', 'Ascalón'],
  ['1SA 23:29', 'David went up', 'David subió'],
  ['2SA 20:26', 'And Ira', 'E Ira'],
  ['1KI 22:44', 'made peace', 'hizo paz'],
  ['1CH 1:31', 'Jetur', 'Jetur'],
  ['1CH 21:16', 'lifted up his eyes', 'alzando David sus ojos'],
  ['2CH 33:11', 'Babylon', 'Babilonia'],
  ['JOB 35:16', 'open his mouth', 'abrió su boca'],
  ['JOB 38:41', 'raven', 'cuervo'],
  ['JOB 40:4', 'I am vile', 'yo soy vil'],
  ['JOB 40:15', 'behemoth', 'behemoth'],
  ['PSA 109:16', 'slay', 'para matarlo.'],
  ['PSA 137:3', 'songs of Zion', 'himnos de Sión'],
  ['HOS 12:1', 'feedeth on wind', 'se apacienta del viento'],
  ['JON 1:17', 'a great fish', 'un gran pez'],
  ['JON 2:1', 'Jonah prayed', 'oró Jonás'],
  ['MAR 10:15', 'enter therein', 'no entrará'],
  ['ACT 19:41', 'dismissed', 'despidió'],
  ['2CO 13:14', 'The grace', 'La gracia'],
  ['GAL 1:3', 'Grace be to you', 'Gracia sea á vosotros'],
  ['HEB 4:16', 'come boldly', 'confiadamente'],
])('%s has "%s" and "%s"', (key, en, es) => {
  expect(BIBLES.en.get(key)).toContain(en);
  expect(BIBLES.es.get(key)).toContain(es);
});

test('only JAH, TEKEL and PERES open a Spanish verse in capitals', () => {
  expect(keysMatching('es', /^[¡¿(]?(\p{Lu} )?\p{Lu}{2}/u)).toEqual([
    'PSA 130:3',
    'DAN 5:27',
    'DAN 5:28',
  ]);
});
