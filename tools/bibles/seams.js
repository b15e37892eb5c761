/**
 * Where the Reina-Valera 1909 divides verses unlike the King James. Keys are
 * the Spanish source's own numbers.
 */
export const SEAMS = {
  // A verse that holds several, and the words that open each after the first.
  splits: {
    'NUM 13:33': ['También vimos allí gigantes'],
    'NUM 30:16': ['Estas son las ordenanzas'],
    'JDG 14:20': ['Y la mujer de Samsón'],
    '1SA 24:22': ['Entonces David juró'],
    '2SA 2:31': ['Tomaron luego á Asael'],
    '2SA 20:25': ['é Ira Jaireo'],
    '1KI 22:53': ['Porque sirvió á Baal'],
    '1CH 1:30': ['Jetur, Naphis'],
    '1CH 21:30': ['Mas David no pudo'],
    '2CH 33:10': ['por lo cual Jehová trajo'],
    'JOB 35:15': ['por eso Job abrió'],
    'JOB 39:30': [
      'Ella habita',
      'Desde allí acecha',
      'Sus pollos',
      'A más de eso',
      '¿Es sabiduría',
      'Y respondió Job',
      'He aquí que yo soy vil',
      'Una vez hablé',
    ],
    'HOS 12:14': ['Enojado ha Ephraim'],
    'JON 2:10': ['Y mandó Jehová al pez'],
    'ACT 19:40': ['Y habiendo dicho esto'],
    '2CO 13:12': ['Todos los santos'],
  },
  // A verse that is the end of the one before it.
  joins: ['JDG 14:19', '2SA 2:32', '1KI 22:44', '1CH 1:32', '1CH 21:16'],
};
