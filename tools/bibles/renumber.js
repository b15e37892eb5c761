// Every verse opens with a capital, even in the middle of a sentence.
const openVerse = text => text[0].toUpperCase() + text.slice(1);

function joinTexts(first, second) {
  const initial = first.endsWith(',') ? second[0].toLowerCase() : second[0];
  return `${first} ${initial}${second.slice(1)}`;
}

function splitVerse({key, text}, openings) {
  const starts = [0];
  for (const opening of openings) {
    const start = text.indexOf(` ${opening}`, starts.at(-1) + 1);
    if (start < 0) {
      throw new Error(`${key} cannot be split: it lacks "${opening}".`);
    }
    starts.push(start);
  }
  return starts.map((start, i) =>
    openVerse(text.slice(start, starts[i + 1]).trim()),
  );
}

function dealOut(texts, verses) {
  if (texts.length !== verses.length) {
    throw new Error(
      `Renumbering gave ${texts.length} texts for ${verses.length} verses.`,
    );
  }
  return verses.map(({key}, index) => ({key, text: texts[index]}));
}

/**
 * Moves verse boundaries, never words: drops the empty verses, makes the
 * splits and joins, and deals the texts out again to the same keys in order.
 */
export function renumber(verses, {splits, joins}) {
  const texts = [];
  for (const verse of verses.filter(({text}) => text)) {
    if (joins.includes(verse.key)) {
      texts.push(joinTexts(texts.pop(), verse.text));
    } else {
      texts.push(...splitVerse(verse, splits[verse.key] ?? []));
    }
  }
  return dealOut(texts, verses);
}

/** Moves the line between each listed verse and the one before it. */
export function moveVerseStarts(verses, openings) {
  const texts = [];
  for (const {key, text} of verses) {
    if (key in openings) {
      const pair = {key, text: joinTexts(texts.pop(), text)};
      texts.push(...splitVerse(pair, [openings[key]]));
    } else {
      texts.push(text);
    }
  }
  return dealOut(texts, verses);
}
