import {matcherAt, matcherBefore} from './surroundings.js';

const CLOCK = '(?:[01]?\\d|2[0-4]):[0-5]\\d';
const CLOCKS = new RegExp(`^${CLOCK}(?:\\D+${CLOCK})*$`);
const ROUND_CLOCKS = /^(?:\D*\d+:(?:00|15|30|45))+$/;

/** Tells a sentence's own numbers (counts, times, volumes) from chapters and verses. */
export function createProse(words) {
  const exactly = source => new RegExp(`^${source}$`, 'iu');
  const person = exactly(words.people);
  const ordinaryWord = exactly(words.ordinaryWords);
  const onlyInCitations = exactly(words.onlyInCitations);

  const measures = matcherAt(`[ \\u00a0-]${words.measures}`, '');
  const counts = matcherAt(
    `[ \\u00a0](?!${words.notPlural})\\p{Ll}+s(?![\\p{L}-])`,
    '',
  );
  const endsAsTime = matcherAt(`\\s?${words.afterTime}`);
  const startsAsTime = matcherBefore(`${words.beforeTime}\\s`);
  const isIntroduced = matcherBefore(`${words.citing}\\.?\\s`);
  const opensBracket = matcherBefore('[(\\[]');
  const opensSentence = matcherBefore('(?:^|[.!?:\\n—])[\\s"“”«¿¡]*|["“«]');
  const followsGiving = matcherBefore(`${words.giving}\\s`);
  const runsOn = matcherAt('\\s+\\p{L}');
  const belongsElsewhere = matcherAt(`\\s${words.of}\\s\\p{Ll}`, '');
  const pageFollows = matcherAt(`[,:]?\\s\\(?${words.page}\\.?\\s?\\d`);

  return {
    measures,
    counts,
    endsAsTime,
    pageFollows,
    isOrdinaryWord: name => ordinaryWord.test(name),
    isCited: (text, start) =>
      Boolean(isIntroduced(text, start) || opensBracket(text, start)),

    /** Whether "9:30" with no book before it reads as a time of day. */
    isTime(text, {start, end}) {
      const written = text.slice(start, end);
      if (/:0/.test(written) || endsAsTime(text, end)) {
        return true;
      }
      if (!CLOCKS.test(written) || isIntroduced(text, start)) {
        return false;
      }
      return (
        Boolean(startsAsTime(text, start)) ||
        !opensBracket(text, start) ||
        ROUND_CLOCKS.test(written)
      );
    },

    /** Whether a name and a bare number, like "Mark 3", is a 'chapter', 'prose' or 'unclear'. */
    judgeChapter(text, {name, start, end}) {
      if (measures(text, end)) {
        return 'prose';
      }
      if (isIntroduced(text, start) && !onlyInCitations.test(name)) {
        return 'chapter';
      }
      if (onlyInCitations.test(name)) {
        return opensSentence(text, start) || runsOn(text, end)
          ? 'prose'
          : 'chapter';
      }
      const mayBeWord = ordinaryWord.test(name) && opensSentence(text, start);
      const isUnclear =
        (person.test(name) &&
          (counts(text, end) || followsGiving(text, start))) ||
        (mayBeWord && (counts(text, end) || belongsElsewhere(text, end)));
      return isUnclear ? 'unclear' : 'chapter';
    },
  };
}
