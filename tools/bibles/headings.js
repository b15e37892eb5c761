// A psalm proper starts at its first word in capitals. "Aleluya" is no title:
// the King James has it in the verse too ("Praise ye the LORD").
const PSALM_TITLE = /^(?!Aleluya).*?\p{Ll}[.:?] (?=[¡¿]?(\p{Lu} )?\p{Lu}{2})/u;
const HEBREW_LETTER = /^[A-Z]{2,}\.? /;
const CLOSING_NOTE = /(?<=Amén\.) .*(escrita|enviada) .*$/i;

/**
 * A Spanish verse without the headings and notes that the English source marks
 * as titles and the Spanish source leaves in the text.
 */
export function withoutHeadings(key, text) {
  if (key.startsWith('PSA 119:')) {
    return text.replace(HEBREW_LETTER, '');
  }
  if (/^PSA \d+:1$/.test(key)) {
    return text.replace(PSALM_TITLE, '');
  }
  return text.replace(CLOSING_NOTE, '');
}
