/**
 * Cuts a block's text, or one range of it, wherever a link, an emphasis or a highlight begins or
 * ends. Each run is `{start, text, refId, emphasis, color}`.
 */
export function cutRuns(block, highlights, range) {
  const {text, refs = [], marks = []} = block;
  const {start: from, end: to} = range ?? {start: 0, end: text.length};
  const inner = [...refs, ...marks, ...highlights]
    .flatMap(span => [span.start, span.end])
    .filter(edge => from < edge && edge < to);
  const edges = [...new Set([from, ...inner, to])].sort((a, b) => a - b);

  return edges.slice(0, -1).map((start, index) => {
    const covers = span => span.start <= start && start < span.end;
    return {
      start,
      text: text.slice(start, edges[index + 1]),
      refId: refs.find(covers)?.refId,
      emphasis: marks.findLast(covers)?.style,
      color: highlights.findLast(covers)?.color,
    };
  });
}
