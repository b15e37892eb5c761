import {sourceLineAt} from '../markdown/joinLines.js';
import {createLinker} from '../references/linker.js';
import {count} from '../summary.js';
import {describeReference, labelPassages} from './describeReference.js';

/**
 * Links one language's days, and gathers what they cite: `links` for the report, `refs` by id,
 * and in `chapters` the text of each cited verse. `bible` is null if it could not be read.
 */
export function createCitations(language, bible, problems) {
  const findReferences = createLinker(language);
  const links = [];
  const refs = {};
  const chapters = {};

  /** Copies a reference's verses into `chapters`, and returns those that the Bible lacks. */
  function gatherVerses(ref) {
    const lacking = [];
    for (const span of ref.passages.flatMap(passage => passage.spans)) {
      const {book, chapter, verseStart, verseEnd} = span;
      const verses = (chapters[`${book}.${chapter}`] ??= {});
      for (let verse = verseStart; verse <= verseEnd; verse++) {
        verses[verse] ??= bible.verse(book, chapter, verse);
        if (verses[verse] === '') {
          lacking.push({book, from: {chapter, verse}, to: {chapter, verse}});
        }
      }
    }
    return lacking;
  }

  function cite({start, end, osis, passages}, block, file) {
    const label = block.text.slice(start, end);
    links.push({file, label, osis});
    refs[osis] ??= describeReference(passages, language);
    const [first, ...others] = bible ? gatherVerses(refs[osis]) : [];
    if (first) {
      const more =
        others.length > 0 ? ` and ${count(others.length, 'more verse')}` : '';
      problems
        .in(file)
        .error(
          `"${label}" cites ${labelPassages([first], language)}${more}, which ${bible.file} lacks.`,
          sourceLineAt(block, start),
        );
    }
    return {start, end, refId: osis};
  }

  function linkBlock(block, file) {
    const found = findReferences(block.text);
    for (const {start, end, reason} of found.unlinked) {
      problems
        .in(file)
        .warn(
          `"${block.text.slice(start, end)}" is not linked: ${reason}`,
          sourceLineAt(block, start),
        );
    }
    return {...block, refs: found.links.map(link => cite(link, block, file))};
  }

  return {links, refs, chapters, linkBlock};
}
