/**
 * Where the Reina-Valera 1909 numbers verses unlike the King James. Keys are
 * the Spanish source's own numbers.
 */
export const SEAMS = {
  // A verse that holds several, and the words that open each after the first.
  splits: {
    'NUM 13:33': ['También vimos allí gigantes'],
    'NUM 30:16': ['Estas son las ordenanzas'],
    'JDG 14:20': ['Y la mujer de Samsón'],
    '1SA 24:22': ['Entonces David juró'],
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
  joins: ['JDG 14:19', '1KI 22:44', '1CH 1:32', '1CH 21:16'],
};

/**
 * Verses with the right number whose start is a clause away from the King
 * James's, and the words that they should open with.
 */
export const VERSE_STARTS = {
  'EXO 1:9': 'el cual dijo á su pueblo',
  'JDG 6:30': 'Entonces los hombres de la ciudad',
  'JDG 11:40': 'que de año en año',
  'JDG 19:4': 'y detúvole su suegro',
  '1SA 10:26': 'Y Saúl también',
  '1SA 15:25': 'Perdona pues ahora',
  '1SA 17:56': 'Y el rey dijo',
  '1SA 19:2': 'mas Jonathán hijo de Saúl',
  '1SA 28:13': 'Y el rey le dijo',
  '2SA 2:32': 'Tomaron luego á Asael',
  '1KI 16:30': 'Y Achâb hijo de Omri hizo',
  '1KI 18:34': 'Y dijo: Hacedlo otra vez',
  '1KI 20:3': 'Tu plata y tu oro',
  '2KI 4:31': 'Y Giezi había ido',
  '1CH 2:35': 'al cual dió Sesán',
  '1CH 6:58': 'y á Hilem',
  '1CH 21:5': 'y dió la cuenta',
  '2CH 30:19': 'que ha apercibido',
  'PSA 137:4': '¿Cómo cantaremos',
  'MAT 28:9': 'Y mientras iban',
  'MAR 6:28': 'y trajo su cabeza',
  'LUK 1:74': 'que nos había de dar',
  'LUK 3:26': 'que fué de Maat',
  'LUK 3:28': 'que fué de Melchî',
  'LUK 3:30': 'que fué de Simeón',
  'LUK 3:32': 'que fué de Jessé',
  'LUK 3:34': 'que fué de Jacob',
  'LUK 3:36': 'que fué de Cainán',
  'LUK 3:38': 'que fué de Enós',
  'LUK 7:19': 'y llamó Juan',
  'ACT 10:47': '¿Puede alguno impedir',
  'ACT 11:26': 'y hallado',
};
