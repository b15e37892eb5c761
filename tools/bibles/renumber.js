function splitVerse({key, text}, openings) {
  const starts = [0];
  for (const opening of openings) {
    const start = text.indexOf(` ${opening}`, starts.at(-1) + 1);
    if (start < 0) {
      throw new Error(`${key} cannot be split: it lacks "${opening}".`);
    }
    starts.push(start);
  }
  return starts.map((start, i) => text.slice(start, starts[i + 1]).trim());
}

/**
 * Moves verse boundaries, never words: drops the empty verses, makes the
 * splits and joins, and deals the texts out again to the same keys in order.
 */
export function renumber(verses, {splits, joins}) {
  const texts = [];
  for (const verse of verses.filter(({text}) => text)) {
    if (joins.includes(verse.key)) {
      texts.push(`${texts.pop()} ${verse.text}`);
    } else {
      texts.push(...splitVerse(verse, splits[verse.key] ?? []));
    }
  }
  if (texts.length !== verses.length) {
    throw new Error(
      `Renumbering gave ${texts.length} texts for ${verses.length} verses.`,
    );
  }
  return verses.map(({key}, index) => ({key, text: texts[index]}));
}
