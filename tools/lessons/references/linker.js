import {createCitationFinder} from './citations.js';
import {createContextReader} from './context.js';
import {mergeAdjacent, resolveItems, toOsis} from './passages.js';
import {vocabularyOf} from './vocabulary.js';

/** Splits a citation into stretches that exist and that don't, so one typo costs one passage. */
function stretchesOf(citation) {
  const stretches = [];
  for (const {start, end, passage} of resolveItems(citation)) {
    const last = stretches.at(-1);
    if (passage && last?.passages) {
      last.passages.push(passage);
      last.end = end;
    } else {
      stretches.push({start, end, passages: passage && [passage]});
    }
  }
  stretches[0].start = citation.start;
  stretches.at(-1).end = citation.end;
  return stretches;
}

function toLink({start, end, passages: cited}) {
  const passages = mergeAdjacent(cited);
  return {start, end, osis: passages.map(toOsis).join(','), passages};
}

/**
 * Returns `link(text)`, which finds the Bible references in one block of plain NFC text:
 * `links` of `{start, end, osis, passages}`, in order, and `unlinked` of
 * `{start, end, reason}` for what looks like a reference but could open a wrong verse.
 */
export function createLinker(language) {
  const words = vocabularyOf(language);
  const findCitations = createCitationFinder(words);
  const placeOf = createContextReader(words);

  return function link(text) {
    const links = [];
    const unlinked = [];
    const refuse = ({start, end}, reason) =>
      unlinked.push({start, end, reason});

    for (const citation of findCitations(text)) {
      const place = citation.lacks
        ? placeOf(text, citation, links, unlinked)
        : {};
      if (citation.problem || !place) {
        refuse(
          citation,
          citation.problem ?? `its ${citation.lacks} is not certain`,
        );
        continue;
      }
      for (const stretch of stretchesOf({...citation, ...place})) {
        if (stretch.passages) {
          links.push(toLink(stretch));
        } else {
          refuse(stretch, 'the Bible has no such passage');
        }
      }
    }
    return {links, unlinked};
  };
}
