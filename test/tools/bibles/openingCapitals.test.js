import {lowerOpeningCapitals} from '../../../tools/bibles/openingCapitals.js';

const ELSEWHERE = {key: 'MAR 1:9', text: 'Vino á Jesús el que habló con El.'};
const lowered = (key, text) =>
  lowerOpeningCapitals([{key, text}, ELSEWHERE])[0].text;

test.each([
  ['EN el principio', 'En el principio'],
  ['Y JESÚS, lleno', 'Y Jesús, lleno'],
  ['Y EL primer día', 'Y el primer día'],
  ['¿QUIÉN ha creído', '¿Quién ha creído'],
  ['Aleluya. ALABAD á JAH', 'Aleluya. Alabad á JAH'],
  ['ESCRIBE á la iglesia en EFESO', 'Escribe á la iglesia en EFESO'],
])('a chapter that opens "%s" reads "%s"', (printed, text) => {
  expect(lowered('MAR 2:1', printed)).toBe(text);
});

test('capitals later in a chapter stay', () => {
  expect(lowered('DAN 5:27', 'TEKEL: Pesado')).toBe('TEKEL: Pesado');
});
