/** Neighbouring highlights with only white space between them read as one passage. */
function joinPassages(block, highlights) {
  const ranges = [];
  for (const {start, end} of [...highlights].sort(
    (a, b) => a.start - b.start,
  )) {
    const last = ranges.at(-1);
    if (last && block.text.slice(last.end, start).trim() === '') {
      last.end = Math.max(last.end, end);
    } else {
      ranges.push({start, end});
    }
  }
  return ranges;
}

/**
 * What a day brings to class, in reading order: each question, as `{block, highlights}`, and each
 * highlighted passage, which also has a `range`.
 */
export const reviewItems = (blocks, dayHighlights) =>
  blocks.flatMap(block => {
    const highlights = dayHighlights.filter(
      ({blockId}) => blockId === block.id,
    );
    return block.type === 'question'
      ? [{block, highlights}]
      : joinPassages(block, highlights).map(range => ({
          block,
          highlights,
          range,
        }));
  });
