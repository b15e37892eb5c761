// Capitals that start a sentence. Those inside one ("en EFESO") are meant.
const OPENING = /(?<=(^|\. )[¡¿]?)\p{Lu}+( \p{Lu}+)*(?!\p{L})/gu;
const CAPITALISED_MID_SENTENCE = /(?<=\p{L},? )\p{Lu}\p{Ll}+/gu;

// Luke's story opens after his preface.
const opensChapter = key => key.endsWith(':1') || key === 'LUK 1:5';
const capitalise = word => word[0] + word.slice(1).toLowerCase();

function findNames(verses) {
  const whole = verses.map(({text}) => text).join('\n');
  const words = new Set(whole.match(/\p{L}+/gu));
  return new Set(
    whole
      .match(CAPITALISED_MID_SENTENCE)
      ?.filter(word => !words.has(word.toLowerCase())),
  );
}

/**
 * The printed Reina-Valera opens each chapter in capitals ("Y JESÚS dijo"),
 * which shout when a verse is read alone. The rest of the Bible tells which of
 * those words are names.
 */
export function lowerOpeningCapitals(verses) {
  const names = findNames(verses);
  const lowerWord = (word, index) =>
    index === 0 || names.has(capitalise(word))
      ? capitalise(word)
      : word.toLowerCase();
  const lower = opening => opening.split(' ').map(lowerWord).join(' ');
  return verses.map(({key, text}) => ({
    key,
    text: opensChapter(key) ? text.replace(OPENING, lower) : text,
  }));
}
