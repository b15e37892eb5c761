import {createBookNames} from './bookNames.js';
import {createCitationFinder} from './citations.js';
import {createContextReader} from './context.js';
import {resolveItems} from './items.js';
import {mergeAdjacent, toOsis} from './passages.js';
import {createProse} from './prose.js';
import {REASONS} from './reasons.js';
import {vocabularyOf} from './vocabulary.js';

/** Splits a citation into stretches that exist and that don't, so one typo costs one passage. */
function stretchesOf(citation) {
  const stretches = [];
  for (const {start, end, passage, reason} of resolveItems(citation)) {
    const last = stretches.at(-1);
    if (last && last.reason === reason) {
      last.passages.push(passage);
      last.end = end;
    } else {
      stretches.push({start, end, reason, passages: [passage]});
    }
  }
  stretches[0].start = citation.start;
  stretches.at(-1).end = citation.end;
  return stretches;
}

/**
 * Returns `link(text)`, which finds the Bible references in one block of plain NFC text:
 * `links` of `{start, end, osis, passages}`, in order, and `unlinked` of
 * `{start, end, reason}` for what looks like a reference but could open a wrong verse.
 */
export function createLinker(language) {
  const words = vocabularyOf(language);
  const readers = {
    words,
    books: createBookNames(words),
    prose: createProse(words),
  };
  const findCitations = createCitationFinder(readers);
  const placeOf = createContextReader(readers);

  function resolve(text, citation, found) {
    const {start, end, problem, lacks} = citation;
    if (problem) {
      return [{start, end, reason: problem}];
    }
    if (!lacks) {
      return stretchesOf(citation);
    }
    const place = placeOf(text, citation, found);
    const stretches = place && stretchesOf({...citation, ...place});
    // A verse that the place doesn't have shows that it is the wrong place.
    return stretches?.every(({reason}) => !reason)
      ? stretches
      : [{start, end, reason: REASONS[lacks]}];
  }

  return function link(text) {
    const found = {links: [], unlinked: []};
    for (const citation of findCitations(text)) {
      for (const {start, end, reason, passages: cited} of resolve(
        text,
        citation,
        found,
      )) {
        if (reason) {
          found.unlinked.push({start, end, reason});
        } else {
          const passages = mergeAdjacent(cited);
          found.links.push({
            start,
            end,
            osis: passages.map(toOsis).join(','),
            passages,
          });
        }
      }
    }
    return found;
  };
}
