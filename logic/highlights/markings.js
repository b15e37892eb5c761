import {relocate} from './relocate.js';

// A day's markings are its highlights, with the text of each paragraph as it read when marked.

export const NO_MARKINGS = {highlights: [], paragraphs: {}};

/** A highlight where its words are today, or null. A block's id changes whenever its text does. */
export function placeHighlight(highlight, oldText, blocks) {
  if (blocks.some(block => block.id === highlight.blockId)) {
    return highlight;
  }
  const place = relocate(highlight, oldText, blocks);
  return place && {...highlight, ...place};
}

/**
 * The markings after `change` has rewritten the highlights that stand in `block`. Those elsewhere,
 * and those whose words are gone, stay as they were stored.
 */
export function editMarkings(markings, blocks, block, change) {
  const inBlock = [];
  const others = [];
  for (const stored of markings.highlights) {
    const placed = placeHighlight(
      stored,
      markings.paragraphs[stored.blockId],
      blocks,
    );
    if (placed?.blockId === block.id) {
      inBlock.push(placed);
    } else {
      others.push(stored);
    }
  }
  const highlights = [
    ...others,
    ...change(inBlock).map(highlight => ({
      ...highlight,
      quote: block.text.slice(highlight.start, highlight.end),
    })),
  ];
  const texts = {...markings.paragraphs, [block.id]: block.text};
  return {
    highlights,
    paragraphs: Object.fromEntries(
      highlights.map(({blockId}) => [blockId, texts[blockId]]),
    ),
  };
}
