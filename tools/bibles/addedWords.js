const PRONOUN = /^(me|te|nos|os|l[aeo]s?)$/;

// Every word, other than a verb, that the source runs into an added pronoun.
const NOT_VERBS = new Set([
  'como',
  'cuánto',
  'de',
  'dios',
  'ellos',
  'gentes',
  'jehová',
  'josué',
  'no',
  'os',
  'que',
  'y',
]);

/**
 * The Spanish source often drops the spaces around added words. They are put
 * back, except where a pronoun is the ending of its verb ("matar" + "lo").
 */
export function spaceAddedWords(words, before) {
  const touching = before.match(/\p{L}+$/u)?.[0].toLowerCase();
  const endsVerb = touching && PRONOUN.test(words) && !NOT_VERBS.has(touching);
  return endsVerb ? `${words} ` : ` ${words} `;
}
