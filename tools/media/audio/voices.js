/**
 * Each language's espeak-ng voice, and its words for a reference. In Spanish and Portuguese a
 * numbered book (Kings) is masculine, and a numbered letter (Corinthians) is feminine.
 */
export const VOICES = {
  en: {
    name: 'en-us',
    books: ['First', 'Second'],
    letters: ['First', 'Second', 'Third'],
    psalm: ['Psalm', 'Psalms'],
    chapter: ['chapter', 'chapters'],
    verse: ['verse', 'verses'],
    to: 'to',
    toChapter: 'to',
  },
  es: {
    name: 'es-419',
    books: ['Primero de', 'Segundo de'],
    letters: ['Primera de', 'Segunda de', 'Tercera de'],
    psalm: ['Salmo', 'Salmos'],
    chapter: ['capítulo', 'capítulos'],
    verse: ['versículo', 'versículos'],
    to: 'al',
    toChapter: 'hasta el',
  },
  pt: {
    name: 'pt-br',
    books: ['Primeiro', 'Segundo'],
    letters: ['Primeira', 'Segunda', 'Terceira'],
    psalm: ['Salmo', 'Salmos'],
    chapter: ['capítulo', 'capítulos'],
    verse: ['versículo', 'versículos'],
    to: 'a',
    toChapter: 'até o',
  },
};
