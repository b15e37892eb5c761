/**
 * The rows of the Verse Sheet for a reference: `{book, chapter, verse}`, with a `{caption}` before
 * each passage of a list and a `{chapterStart}` where a passage enters a new chapter.
 */
export function verseRows({passages}) {
  const rows = [];
  for (const {label, spans} of passages) {
    if (passages.length > 1) {
      rows.push({caption: label});
    }
    spans.forEach(({book, chapter, verseStart, verseEnd}, index) => {
      if (index > 0) {
        rows.push({chapterStart: chapter});
      }
      for (let verse = verseStart; verse <= verseEnd; verse++) {
        rows.push({book, chapter, verse});
      }
    });
  }
  return rows;
}
