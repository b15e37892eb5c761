import {withoutHeadings} from '../../../tools/bibles/headings.js';

test.each([
  ['PSA 3:1', 'Salmo de David. ', '¡OH Jehová, cuánto!'],
  ['PSA 54:1', 'Masquil: ¿No está David? ', 'OH Dios, sálvame'],
  ['PSA 120:1', 'Cántico gradual. ', 'A JEHOVÁ llamé'],
  ['PSA 119:1', 'ALEPH. ', 'BIENAVENTURADOS los perfectos'],
  ['PSA 119:9', 'BETH ', '¿Con qué limpiará'],
])('%s loses the heading "%s"', (key, heading, verse) => {
  expect(withoutHeadings(key, heading + verse)).toBe(verse);
});

test('an epistle loses its closing note', () => {
  const text = 'con vuestro espíritu. Amén. Enviada de Roma á los Gálatas.';
  expect(withoutHeadings('GAL 6:18', text)).toBe('con vuestro espíritu. Amén.');
});

test.each([
  ['PSA 146:1', 'Aleluya. ALABA, oh alma mía, á Jehová.'],
  ['PSA 147:1', 'ALABAD á JAH, porque es bueno'],
  ['REV 22:20', 'Vengo en breve. Amén. Ven, Señor Jesús.'],
])('%s stays whole', (key, text) => {
  expect(withoutHeadings(key, text)).toBe(text);
});
