import {matcherAt, matcherBefore} from './surroundings.js';

const CLOCK = '(?:[01]?\\d|2[0-4]): ?[0-5]\\d';
const CLOCKS = new RegExp(`^${CLOCK}(?:\\D+${CLOCK})*$`);
const ROUND_MINUTES = /^\d+: ?\d[05](?:\D+\d+: ?\d[05])*$/;

/** Tells a sentence's own numbers (counts, times, volumes) from chapters and verses. */
export function createProse(words) {
  const exactly = source => {
    const pattern = new RegExp(`^${source}$`, 'iu');
    return name => pattern.test(name);
  };
  const isPerson = exactly(words.people);
  const isOrdinaryWord = exactly(words.ordinaryWords);
  const isRarelyBook = exactly(words.onlyInCitations);

  const measures = matcherAt(
    `(?:\\s(?:${words.or}|${words.range})\\s\\d+)?[ \\u00a0-]${words.measures}`,
    '',
  );
  const counts = matcherAt(
    `[ \\u00a0](?:${words.otherPlurals}|(?=\\p{Ll}+s(?![\\p{L}-]))(?!${words.notPlural}))`,
    '',
  );
  const endsAsTime = matcherAt(`\\s?${words.afterTime}(?!\\.?\\s?\\d+:)`);
  const startsAsTime = matcherBefore(`${words.beforeTime}\\s`);
  const isIntroduced = matcherBefore(`${words.citing}\\.?\\s`);
  const followsOf = matcherBefore(`${words.of}\\s`);
  const followsName = matcherBefore('\\S\\s[(\\[]?\\p{Lu}\\p{Ll}+\\.?\\s', '');
  const opensBracket = matcherBefore('[(\\[]');
  const opensSentence = matcherBefore('(?:^|[.!?:\\n—])[\\s"“”«¿¡]*|["“«]');
  const namesPerson = matcherBefore(`${words.beforePerson}\\s`);
  const runsOn = matcherAt('\\s+\\p{L}');
  const nameFollows = matcherAt('\\s\\p{Lu}', '');
  const belongsElsewhere = matcherAt(`\\s${words.preposition}\\s\\p{Ll}`, '');

  /** "Os 11" is Hosea only where a capital letter has no other cause and nothing is counted. */
  function isPlainlyCited(text, {start, end}) {
    if (isIntroduced(text, start)) {
      return !counts(text, end) && !nameFollows(text, end);
    }
    return !opensSentence(text, start) && !runsOn(text, end);
  }

  function mayBeCount(text, {name, start, end}) {
    if (isIntroduced(text, start) || followsOf(text, start)) {
      return false;
    }
    if (opensSentence(text, start)) {
      return (
        isOrdinaryWord(name) &&
        (counts(text, end) || belongsElsewhere(text, end))
      );
    }
    return isPerson(name) && (counts(text, end) || namesPerson(text, start));
  }

  return {
    measures,
    counts,
    endsAsTime,
    isPerson,
    isOrdinaryWord,
    isCited: (text, start) =>
      isIntroduced(text, start) || opensBracket(text, start),

    /** Whether "9:30" with no book before it reads as a time of day. */
    isTime(text, {start, end}) {
      const written = text.slice(start, end);
      if (/: ?0/.test(written) || endsAsTime(text, end)) {
        return true;
      }
      if (!CLOCKS.test(written) || isIntroduced(text, start)) {
        return false;
      }
      return (
        startsAsTime(text, start) ||
        ROUND_MINUTES.test(written) ||
        !(
          opensBracket(text, start) ||
          followsName(text, start) ||
          followsOf(text, start)
        )
      );
    },

    /** Whether a name and a bare number, like "Mark 3", is a 'chapter', 'prose' or 'unclear'. */
    judgeChapter(text, found) {
      if (
        measures(text, found.end) ||
        endsAsTime(text, found.end) ||
        (isRarelyBook(found.name) && !isPlainlyCited(text, found))
      ) {
        return 'prose';
      }
      return mayBeCount(text, found) ? 'unclear' : 'chapter';
    },
  };
}
